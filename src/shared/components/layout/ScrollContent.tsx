import type { ComponentType, ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Replaces `ScrollView`, for content such as a nested reorderable list that needs its own. */
  ScrollComponent?: ComponentType<Omit<ScrollViewProps, 'onScroll'>>;
}

/** The scrolling body of a screen, with the screen margin and a gap between its children. */
export function ScrollContent({
  ScrollComponent = ScrollView,
  ...props
}: ScrollContentProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollComponent
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
