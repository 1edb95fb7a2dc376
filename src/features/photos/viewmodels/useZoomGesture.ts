import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 80;

export type IndexStep = -1 | 1;

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  measureViewport: (event: LayoutChangeEvent) => void;
  toggleZoom: () => void;
}

/** Limits `offset` so that content of `length`, enlarged by `scale`, still covers its viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** A pinch or double tap zooms. A drag pans while zoomed in, and otherwise calls `onSwipe`. */
export function useZoomGesture(onSwipe: (step: IndexStep) => void): ZoomGesture {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const viewport = useSharedValue({ width: 0, height: 0 });
  const isSwipe = useSharedValue(false);

  function getClampedOffset(changeX: number, changeY: number): { x: number; y: number } {
    'worklet';
    return {
      x: clampOffset(offset.get().x + changeX, viewport.get().width, scale.get()),
      y: clampOffset(offset.get().y + changeY, viewport.get().height, scale.get()),
    };
  }

  function toggleZoom(): void {
    'worklet';
    offset.set(getClampedOffset(0, 0));
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    isSwipe.set(false);
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .onBegin(() => isSwipe.set(scale.get() === 1))
    .onChange(({ changeX, changeY }) => offset.set(getClampedOffset(changeX, changeY)))
    .onEnd(({ translationX }) => {
      if (isSwipe.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).onStart(toggleZoom);

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { width, height } = viewport.get();
    return {
      transform: [
        { translateX: clampOffset(offset.get().x, width, scale.get()) },
        { translateY: clampOffset(offset.get().y, height, scale.get()) },
        { scale: scale.get() },
      ],
    };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    animatedStyle,
    measureViewport: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
    toggleZoom,
  };
}
