import type { ReactElement } from 'react';

import { Column, Typography } from '../../../shared/components';
import { createStyles, radius, spacing } from '../../../shared/theme';

interface Props {
  title: string | undefined;
  details: string;
}

/** Shows in full what the user entered. */
export function ContentBox({ title, details }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.box}>
      {!!title && (
        <Typography selectable variant="label">
          {title}
        </Typography>
      )}
      {!!details && (
        <Typography selectable variant="caption" color="textSecondary">
          {details}
        </Typography>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInset,
  },
}));
