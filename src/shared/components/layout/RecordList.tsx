import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useAppSelector } from '../../store/hooks';
import { selectIsReplicaComplete } from '../../store/selectors/session';
import { spacing } from '../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingButton';
import { ReplicaLoadingState } from '../feedback/ReplicaLoadingState';
import type { SkeletonShape } from '../feedback/Skeleton';

interface Props<Item> extends FlashListProps<Item> {
  /** "card" items are spaced apart. "row" items touch, and each renders a `CardSegment`. */
  itemShape: SkeletonShape;
  emptyState?: ReactElement;
}

function CardGap(): ReactElement {
  return <View style={styles.cardGap} />;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

/** A virtualised list of replica records, with pull to refresh and the first sync's states. */
export function RecordList<Item extends { id: string }>({
  itemShape,
  emptyState,
  ...props
}: Props<Item>): ReactElement {
  const isReplicaComplete = useAppSelector(selectIsReplicaComplete);
  const refresh = useSyncRefresh();
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring to a visible item would hide the first results after a new search or sort.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ItemSeparatorComponent={itemShape === 'card' ? CardGap : undefined}
      ListEmptyComponent={
        isReplicaComplete ? emptyState : <ReplicaLoadingState shape={itemShape} />
      }
      {...refresh}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  cardGap: { height: spacing.md },
});
