import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { Typography } from '../base/Typography';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from './Flex';
import { ScreenStatusBar } from './ScreenStatusBar';

const MAX_LARGE_TITLE_LENGTH = 20;
const MAX_HEADER_FONT_SCALE = 1.3;

interface Props {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** `IconButton`s of the variant "header". */
  actions?: ReactNode;
  children?: ReactNode;
}

export function GradientHeader({
  title,
  subtitle,
  hasBackButton = true,
  actions,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { Gradient } = usePlatform();
  const { headerGradient } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const isSubtitleBelowActions = isNarrowWindow && !!actions;
  const isTitleCompact = isNarrowWindow || title.length > MAX_LARGE_TITLE_LENGTH;
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const subtitleText = !!subtitle && (
    <Typography
      variant="caption"
      color="onPrimarySecondary"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {subtitle}
    </Typography>
  );
  return (
    <Gradient colors={headerGradient} style={[styles.header, { paddingTop }]}>
      <ScreenStatusBar isOnDark />
      <Column gap="xs">
        <Row gap="md">
          {hasBackButton && (
            <IconButton
              variant="header"
              icon="chevron-left"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <Column fill>
            <Typography
              role="heading"
              variant={isTitleCompact ? 'heading' : 'title'}
              color="onPrimary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Typography>
            {!isSubtitleBelowActions && subtitleText}
          </Column>
          {!!actions && <Row>{actions}</Row>}
        </Row>
        {isSubtitleBelowActions && subtitleText}
      </Column>
      {children}
    </Gradient>
  );
}

/** The translucent card for counters or a summary inside a `GradientHeader`. */
export function HeaderCard({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    borderRadius: radius.button,
    backgroundColor: colors.headerSurface,
  },
}));
