import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  clamp,
  useAnimatedStyle,
  withDecay,
} from 'react-native-reanimated';

import { FLOATING_BUTTON_CLEARANCE } from '../../../../shared/components';
import {
  findTopmostTile,
  isTileInArea,
  measureCanvas,
  type Size,
  TILE_SIZE,
} from '../../domain/tileLayout';
import type { NavigatorViewModel } from '../../viewmodels/useNavigatorViewModel';
import { DotGrid, ScrollIndicator } from './CanvasDecorations';
import { DraggableTile } from './DraggableTile';
import { usePanAxis } from './usePanAxis';

/** Pans on the UI thread, and renders only the tiles in and near the viewport. */
export function TileCanvas({ viewModel }: { viewModel: NavigatorViewModel }): ReactElement {
  const { tiles, draftTile } = viewModel;
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const canvasSize = useMemo(() => measureCanvas(tiles), [tiles]);
  const [initialTile] = useState(() => findTopmostTile(tiles));
  const xAxis = usePanAxis({
    contentLength: canvasSize.width,
    viewportLength: viewport.width,
    tileLength: TILE_SIZE.width,
    initialTileStart: initialTile?.x,
    trackedTileStart: draftTile?.x,
  });
  const yAxis = usePanAxis({
    contentLength: canvasSize.height + FLOATING_BUTTON_CLEARANCE,
    viewportLength: viewport.height,
    tileLength: TILE_SIZE.height,
    initialTileStart: initialTile?.y,
    trackedTileStart: draftTile?.y,
  });
  const { offset: offsetX, maxOffset: maxOffsetX } = xAxis;
  const { offset: offsetY, maxOffset: maxOffsetY } = yAxis;

  const panGesture = Gesture.Pan()
    .withTestId('canvas-pan')
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => {
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    })
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clamp(offsetX.get() - changeX, 0, maxOffsetX));
      offsetY.set(clamp(offsetY.get() - changeY, 0, maxOffsetY));
    })
    .onEnd(({ velocityX, velocityY }) => {
      offsetX.set(withDecay({ velocity: -velocityX, clamp: [0, maxOffsetX] }));
      offsetY.set(withDecay({ velocity: -velocityY, clamp: [0, maxOffsetY] }));
    });
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: -offsetX.get() }, { translateY: -offsetY.get() }],
  }));

  const renderArea = {
    x: xAxis.renderStart,
    y: yAxis.renderStart,
    width: xAxis.renderLength,
    height: yAxis.renderLength,
  };
  return (
    <GestureDetector gesture={panGesture}>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={event => setViewport(event.nativeEvent.layout)}
      >
        <DotGrid xAxis={xAxis} yAxis={yAxis} />
        <Animated.View style={[canvasSize, translation]}>
          {tiles
            .filter(tile => isTileInArea(tile, renderArea))
            .map(tile => (
              <DraggableTile key={tile.object.id} tile={tile} viewModel={viewModel} />
            ))}
        </Animated.View>
        <ScrollIndicator axis={xAxis} isHorizontal />
        <ScrollIndicator axis={yAxis} />
      </View>
    </GestureDetector>
  );
}
