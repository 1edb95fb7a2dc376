import { Children, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

const HALF_GAP = 5;
const MIN_TWO_COLUMN_WIDTH = 330;

/** Lays its children out in two columns, or in one on a narrow phone or with large text. */
export function TileGrid({ children, ...props }: Omit<ViewProps, 'style'>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '50%';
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
