import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { createStyles, darkColors, radius, shadows, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Typography } from '../base/Typography';
import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingButton';

type ToastKind = 'success' | 'progress' | 'notice' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

const DURATIONS_MS: Record<ToastKind, number> = {
  success: 2500,
  progress: 1500,
  notice: 6000,
  error: 6000,
};
const DISMISSIBLE_KINDS: ToastKind[] = ['success', 'progress'];
const ICONS: Record<ToastKind, IconName> = {
  success: 'check-circle-outline',
  progress: 'timer-sand',
  notice: 'information-outline',
  error: 'alert-circle-outline',
};

const ToastContext = createContext<ShowToast | null>(null);
const ToastDismissalContext = createContext<(() => void) | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Returns a function that hides a success or progress toast. A notice or an error stays. */
export function useToastDismissal(): () => void {
  return useRequiredContext(ToastDismissalContext, 'ToastDismissalContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );
  const dismissToast = useCallback(
    () =>
      setToast(current => (current && DISMISSIBLE_KINDS.includes(current.kind) ? null : current)),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastDismissalContext value={dismissToast}>{children}</ToastDismissalContext>
      {/* Stays mounted, because it ignores a keyboard that opened before it. */}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {toast && (
          <Animated.View
            role="status"
            entering={FadeInDown.duration(180)}
            style={[styles.toast, toast.kind === 'error' && styles.errorToast, { marginBottom }]}
          >
            <Icon name={ICONS[toast.kind]} color="onPrimary" />
            <Typography variant="bodyStrong" color="onPrimary">
              {toast.message}
            </Typography>
          </Animated.View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: darkColors.border,
    boxShadow: shadows.raised,
  },
  errorToast: { backgroundColor: colors.destructive },
}));
