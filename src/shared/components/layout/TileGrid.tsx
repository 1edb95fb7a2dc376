import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

const HALF_GAP = 5;

/** Lays its children out in two columns, or in one on a narrow phone or with large text. */
export function TileGrid({ children, ...props }: Omit<ViewProps, 'style'>): ReactElement {
  const cellWidth = useIsNarrowWindow() ? '100%' : '50%';
  return (
    <View style={styles.grid} {...props}>
      {Children.map(Children.toArray(children), child => (
        <View style={[styles.cell, { width: cellWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
