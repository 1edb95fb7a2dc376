import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, type IconName, IconTile, Typography } from '../../../shared/components';
import { spacing, type Tone } from '../../../shared/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function SummaryCard({ icon, tone, title, message, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Column gap="sm" align="center">
        <IconTile icon={icon} tone={tone} size={64} />
        <Typography role="heading" variant="title" isCentered style={styles.text}>
          {title}
        </Typography>
        {!!message && (
          <Typography color="textSecondary" isCentered style={styles.text}>
            {message}
          </Typography>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xl },
  text: { maxWidth: '100%' },
});
