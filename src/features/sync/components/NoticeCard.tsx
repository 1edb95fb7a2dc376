import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Typography } from '../../../shared/components';
import { spacing, type Tone, useTheme } from '../../../shared/theme';

interface Props {
  title: string;
  tone: Tone;
  children: ReactNode;
}

export function NoticeCard({ title, tone, children }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <Card style={styles.card}>
      <View style={[styles.strip, { backgroundColor }]} />
      <Typography variant="cardTitle">{title}</Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, paddingLeft: spacing.lg },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
