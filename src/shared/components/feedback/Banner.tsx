import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { radius, spacing, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Typography } from '../base/Typography';
import { TextButton } from '../controls/TextButton';
import { Column, Row } from '../layout/Flex';

interface Props {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ title, message, tone = 'neutral', icon, action }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const isAlert = tone === 'danger';
  const isActionBelowMessage = useIsNarrowWindow();
  const actionButton = action && <TextButton color={tone} {...action} />;
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon
        name={icon ?? (isAlert ? 'alert-circle-outline' : 'information-outline')}
        color={tone}
      />
      <Column fill>
        {!!title && (
          <Typography variant="label" color={tone}>
            {title}
          </Typography>
        )}
        <Typography variant="caption" color={tone}>
          {message}
        </Typography>
        {isActionBelowMessage && <Row>{actionButton}</Row>}
      </Column>
      {!isActionBelowMessage && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
});
