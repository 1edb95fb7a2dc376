import { useEffect, useState } from 'react';
import {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CANVAS_MARGIN } from '../../domain/tileLayout';

/** Panning renders again only after this distance. */
const RENDER_STEP = 200;
/** How far beyond the viewport tiles are rendered. Must exceed `RENDER_STEP`. */
const OVERSCAN = 400;
/** A tile up to this coordinate is visible without panning, even on the smallest phone. */
const MAX_VISIBLE_START = 200;

interface PanAxisConfig {
  contentLength: number;
  viewportLength: number;
  tileLength: number;
  /** The coordinate of the tile that must be visible at first. */
  initialTileStart: number | undefined;
  /** The coordinate of the tile that the viewport follows. */
  trackedTileStart: number | undefined;
}

export interface PanAxis extends Pick<PanAxisConfig, 'contentLength' | 'viewportLength'> {
  offset: SharedValue<number>;
  maxOffset: number;
  renderStart: number;
  renderLength: number;
}

/** The canvas's scroll offset on one axis, and the range on that axis in which tiles are rendered. */
export function usePanAxis({
  contentLength,
  viewportLength,
  tileLength,
  initialTileStart = 0,
  trackedTileStart,
}: PanAxisConfig): PanAxis {
  const maxOffset = Math.max(0, contentLength - viewportLength);
  const initialOffset = initialTileStart > MAX_VISIBLE_START ? initialTileStart - CANVAS_MARGIN : 0;
  const offset = useSharedValue(initialOffset);
  const [renderOffset, setRenderOffset] = useState(initialOffset);

  useAnimatedReaction(
    () => Math.round(offset.get() / RENDER_STEP) * RENDER_STEP,
    (roundedOffset, previousOffset) => {
      if (roundedOffset !== previousOffset) {
        scheduleOnRN(setRenderOffset, roundedOffset);
      }
    },
  );

  useEffect(() => {
    if (trackedTileStart !== undefined) {
      const minOffset = trackedTileStart + tileLength + CANVAS_MARGIN - viewportLength;
      const trackingOffset = clamp(offset.get(), minOffset, trackedTileStart - CANVAS_MARGIN);
      offset.set(withTiming(clamp(trackingOffset, 0, maxOffset)));
    } else if (offset.get() > maxOffset) {
      offset.set(withTiming(maxOffset));
    }
  }, [offset, maxOffset, trackedTileStart, tileLength, viewportLength]);

  return {
    contentLength,
    viewportLength,
    offset,
    maxOffset,
    renderStart: renderOffset - OVERSCAN,
    renderLength: viewportLength + 2 * OVERSCAN,
  };
}
