import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../theme';
import { ScrollContent } from './ScrollContent';

const MIN_FIXED_HEADER_WINDOW_HEIGHT = 700;

/** On a short phone or with large text, a fixed summary header would leave no room for content. */
export function useHasRoomForFixedHeader(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_FIXED_HEADER_WINDOW_HEIGHT;
}

/**
 * A tall header and a body with pull to refresh. The header scrolls too where room is short. It
 * mounts anew when that changes, so it must hold no state.
 */
export function DetailContent(props: { header: ReactElement; children: ReactNode }): ReactElement {
  const isHeaderFixed = useHasRoomForFixedHeader();
  const refresh = useSyncRefresh();
  return (
    <>
      {isHeaderFixed && props.header}
      <ScrollContent refreshControl={<RefreshControl {...refresh} />}>
        {!isHeaderFixed && <View style={styles.scrollingHeader}>{props.header}</View>}
        {props.children}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  scrollingHeader: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
});
