import type { SceneContext } from './scene';

export async function scrollDown(
  { page, waitUntilIdle }: SceneContext,
  distance: number,
): Promise<void> {
  await waitUntilIdle();
  await page.mouse.move(160, 480);
  await page.mouse.wheel(0, distance);
}
