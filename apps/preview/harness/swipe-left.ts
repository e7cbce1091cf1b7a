import type { Locator } from 'playwright-core';

const SWIPE_DISTANCE = 150;
const STEP_COUNT = 10;

/** Swipes with a finger. A mouse drag would end in a click on the element. */
export async function swipeLeft(locator: Locator): Promise<void> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const x = box.x + box.width - 1 - (SWIPE_DISTANCE * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: box.y + box.height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
