import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconTile, Screen, ScreenStatusBar, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { createStyles, radius, shadows, spacing, useTheme } from '../../../shared/theme';

const CARD_OVERLAP = 40;

interface Props {
  title: string;
  children: ReactNode;
  footer: ReactNode;
}

/** The frame of the screens before Home: the brand on a gradient, and a card that overlaps it. */
export function BrandedLayout({ title, children, footer }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Gradient } = usePlatform();
  const { headerGradient, isDark } = useTheme();
  return (
    <Screen>
      <ScreenStatusBar isOnDark />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Gradient colors={headerGradient} style={[styles.brand, { paddingTop: insets.top + 56 }]}>
          <IconTile icon="wrench-clock" size={72} isFilled={isDark} />
          <Typography variant="counter" color="onPrimary">
            {t('common.appName')}
          </Typography>
          <Typography color="onPrimarySecondary" isCentered>
            {t('auth.tagline')}
          </Typography>
        </Gradient>
        <View style={styles.card}>
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {children}
        </View>
        <Column align="center" style={[styles.footer, { marginBottom: insets.bottom }]}>
          {footer}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  brand: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.xxxl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  card: {
    gap: spacing.lg,
    marginHorizontal: spacing.xl,
    marginTop: -CARD_OVERLAP,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  footer: { marginTop: 'auto', padding: spacing.xxl },
}));
