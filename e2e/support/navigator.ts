import type { Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 10;

/** Long-presses `tile` with a touch and drags it by `x` and `y`. Returns the function that drops it. */
export async function startTileDrag(tile: Locator, { x, y }: { x: number; y: number }) {
  const page = tile.page();
  await tile.hover();
  const box = await tile.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) => [
    { x: box.x + box.width / 2 + x * progress, y: box.y + box.height / 2 + y * progress },
  ];

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / MOVE_STEP_COUNT);
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
