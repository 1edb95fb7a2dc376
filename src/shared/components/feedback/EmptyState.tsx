import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { radius, spacing, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Typography } from '../base/Typography';
import { Button, type ButtonProps } from '../controls/Button';
import { Column } from '../layout/Flex';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
  secondaryAction,
}: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column gap="xl" style={styles.container}>
      <Column gap="sm" align="center">
        <View style={[styles.circle, { backgroundColor }]}>
          <Icon name={icon} size={52} color={tone} />
        </View>
        <Typography role="heading" variant="title" isCentered>
          {title}
        </Typography>
        <Typography color="textSecondary" isCentered>
          {message}
        </Typography>
      </Column>
      <Column gap="sm">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </Column>
    </Column>
  );
}

export function NoResultsState({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="magnify-close"
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      secondaryAction={{ label: t('common.noResults.clear'), onPress: onClear }}
    />
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxxl },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 120,
    height: 120,
    marginBottom: spacing.sm,
    borderRadius: radius.round,
  },
});
