import type { AppPage } from '../harness/app-page';

/** Longer than the debounce of a search field. */
const QUIET_PERIOD_MS = 400;
/** A skeleton or a countdown never stops changing. */
const MAX_CHANGING_PERIODS = 5;

export async function waitUntilIdle({ page, hasPendingRequests }: AppPage): Promise<void> {
  let previousHtml = '';
  let changingPeriodCount = 0;
  while (changingPeriodCount < MAX_CHANGING_PERIODS) {
    const html = await page.locator('body').innerHTML();
    if (!hasPendingRequests()) {
      if (html === previousHtml) return;
      changingPeriodCount += 1;
    }
    previousHtml = html;
    await page.waitForTimeout(QUIET_PERIOD_MS);
  }
}
