import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const MIN_DRAG_DISTANCE = 10;

/**
 * Returns the `panGesture` of a reorderable list. The default one also takes horizontal swipes, and
 * so blocks the back swipe of iOS.
 */
export function useReorderGesture(): PanGesture {
  const [gesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE]),
  );
  return gesture;
}
