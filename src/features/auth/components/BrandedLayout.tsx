import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Column,
  IconButton,
  IconTile,
  Row,
  Screen,
  ScreenStatusBar,
  Typography,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { createStyles, radius, shadows, spacing, useTheme } from '../../../shared/theme';

const CARD_OVERLAP = 40;

interface Props {
  title: string;
  children: ReactNode;
  footer: ReactNode;
  /** Also shrinks the brand to one row, which leaves room for a longer form. */
  hasBackButton?: boolean;
}

function Brand(): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <Column gap="sm" align="center" style={styles.brand}>
      <IconTile icon="wrench-clock" size={72} isFilled={isDark} />
      <Typography variant="counter" color="onPrimary">
        {t('common.appName')}
      </Typography>
      <Typography color="onPrimarySecondary" isCentered>
        {t('auth.tagline')}
      </Typography>
    </Column>
  );
}

function BrandBar(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row gap="md">
      <IconButton
        variant="header"
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Typography variant="title" color="onPrimary">
        {t('common.appName')}
      </Typography>
    </Row>
  );
}

/** The frame of the screens before Home: the brand on a gradient, and a card that overlaps it. */
export function BrandedLayout({
  title,
  children,
  footer,
  hasBackButton = false,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Gradient } = usePlatform();
  const { headerGradient } = useTheme();
  return (
    <Screen>
      <ScreenStatusBar isOnDark />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Gradient
          colors={headerGradient}
          style={[styles.header, { paddingTop: insets.top + spacing.md }]}
        >
          {hasBackButton ? <BrandBar /> : <Brand />}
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
  brand: { paddingTop: 44 },
  header: {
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
