import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Position, type Tile, translatePosition } from '../../domain/tileLayout';
import type { NavigatorViewModel } from '../../viewmodels/useNavigatorViewModel';

const LONG_PRESS_DURATION_MS = 350;
/** A shorter drag counts as a long press, which opens the arrow buttons. */
const MIN_DRAG_DISTANCE = 8;
const SETTLE_ANIMATION = { duration: 180 };

interface TileGesture {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isDragging: boolean;
}

/** A tap opens `tile`. After a long press, it follows the finger on the UI thread. */
export function useTileGesture(tile: Tile, viewModel: NavigatorViewModel): TileGesture {
  const { x, y } = tile;
  const [isDragging, setIsDragging] = useState(false);
  const isPressed = useSharedValue(false);
  const currentX = useSharedValue(x);
  const currentY = useSharedValue(y);

  useEffect(() => {
    if (!isDragging) {
      currentX.set(withTiming(tile.x, SETTLE_ANIMATION));
      currentY.set(withTiming(tile.y, SETTLE_ANIMATION));
    }
  }, [tile, isDragging, currentX, currentY]);

  function openTile(): void {
    viewModel.openTile(tile);
  }

  function finishDrag(translation: Position, isCompleted: boolean): void {
    setIsDragging(false);
    if (!isCompleted) {
      return;
    }
    if (Math.hypot(translation.x, translation.y) < MIN_DRAG_DISTANCE) {
      viewModel.setDraftTile(tile);
    } else {
      viewModel.saveTile({ ...tile, ...translatePosition(tile, translation) });
    }
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`tile-drag-${tile.object.id}`)
    .enabled(viewModel.canMoveTiles)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationX, translationY }) => {
      const position = translatePosition({ x, y }, { x: translationX, y: translationY });
      currentX.set(position.x);
      currentY.set(position.y);
    })
    .onEnd(({ translationX, translationY }, isCompleted) =>
      scheduleOnRN(finishDrag, { x: translationX, y: translationY }, isCompleted),
    );

  const tapGesture = Gesture.Tap()
    .onBegin(() => isPressed.set(true))
    .onStart(() => scheduleOnRN(openTile))
    .onFinalize(() => isPressed.set(false));

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: isPressed.get() ? 0.65 : 1,
    transform: [
      { translateX: currentX.get() },
      { translateY: currentY.get() },
      { scale: isDragging ? 1.06 : 1 },
    ],
  }));

  return { gesture: Gesture.Race(dragGesture, tapGesture), animatedStyle, isDragging };
}
