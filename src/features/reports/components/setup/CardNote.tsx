import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '../../../../shared/components';
import { spacing } from '../../../../shared/theme';

/** A hint or an error for the `summary` of a `RowCard` that may have no rows. */
export function CardNote({ text, isError }: { text: string; isError?: boolean }): ReactElement {
  return (
    <Typography
      role={isError ? 'alert' : undefined}
      variant="caption"
      color={isError ? 'danger' : 'textSecondary'}
      style={styles.note}
    >
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.sm },
});
