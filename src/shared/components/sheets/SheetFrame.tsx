import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { t } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { Typography } from '../base/Typography';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Flex';
import { useSheetContainer } from './useSheetContainer';

const FULL_HEIGHT = ['92%'];
const ANIMATION = { duration: 220 };
const MAX_LARGE_TITLE_LENGTH = 25;

/** Tells a text input to use the sheet's keyboard handling. */
export const IsInsideSheetContext = createContext(false);

export interface SheetFrameProps {
  title: string;
  /** Called when the user asks to close the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** A text button beside the title. */
  accessory?: ReactNode;
  /** Ignores a swipe or a tap outside, so that typed input is not lost by accident. */
  isLocked?: boolean;
  isFullHeight?: boolean;
  children: ReactNode;
}

function Backdrop(
  props: BottomSheetBackdropProps & { pressBehavior?: 'close' | 'collapse' },
): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[props.style, styles.backdrop]}
    />
  );
}

/** Collapsing a sheet with one snap point does nothing, but the backdrop still takes the tap. */
function LockedBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior="collapse" />;
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** A modal bottom sheet that is open while it is mounted. Build on `Sheet` or `PickerSheet`. */
export function SheetFrame({
  title,
  onClose,
  accessory,
  isLocked = false,
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.md;
  const modalRef = useRef<BottomSheetModal>(null);
  const Container = useSheetContainer();
  const isTitleCompact = useIsNarrowWindow() || title.length > MAX_LARGE_TITLE_LENGTH;
  useBackHandler(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows unmounting.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      topInset={topInset}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={!isLocked}
      backdropComponent={isLocked ? LockedBackdrop : Backdrop}
      containerComponent={Container}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        <Row style={styles.header}>
          <Column fill>
            <Typography
              role="heading"
              variant={isTitleCompact ? 'heading' : 'title'}
              numberOfLines={isTitleCompact ? 2 : 1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Typography>
          </Column>
          {accessory}
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <IsInsideSheetContext value>{children}</IsInsideSheetContext>
      </View>
    </BottomSheetModal>
  );
}

/** The header overlays the top of the content, because only the content sizes the sheet. */
export const SHEET_HEADER_HEIGHT = 56;

const useStyles = createStyles(({ colors, tones }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: tones.neutral.fill,
  },
  content: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    height: SHEET_HEADER_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
