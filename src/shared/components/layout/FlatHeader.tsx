import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import { createStyles, spacing, useTheme } from '../../theme';
import { Typography } from '../base/Typography';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from './Flex';
import { ScreenStatusBar } from './ScreenStatusBar';

interface Props {
  title: string;
  leaveAction?: 'back' | 'close';
  /** A context badge or a text button at the right end. */
  accessory?: ReactNode;
}

export function FlatHeader({ title, leaveAction = 'back', accessory }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isDark } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <Row gap="md" style={[styles.header, { paddingTop }]}>
      <ScreenStatusBar isOnDark={isDark} />
      <IconButton
        variant="outlined"
        icon={leaveAction === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${leaveAction}`)}
        onPress={navigation.goBack}
      />
      <Column fill style={styles.title}>
        <Typography role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Typography>
      </Column>
      {accessory}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { minWidth: '35%' },
}));
