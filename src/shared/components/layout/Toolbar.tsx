import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';

/** The fixed area between a header and its list, for a search field, chips or a banner. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    // Overlaps the list's top padding, so that scrolled rows do not touch the last control.
    paddingBottom: spacing.sm,
    marginBottom: -spacing.sm,
    zIndex: 1,
    backgroundColor: colors.background,
  },
}));
