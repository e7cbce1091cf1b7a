import { DEFAULT_PAGE_SIZE } from '@takeout/domain/nearby/nearby-query';
import { buildDailyHours, TODAY } from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { screen, waitFor } from '@testing-library/react-native';
import { ROW_SIZE, VIEWPORT_SIZE } from '../support/emulate-layout';
import {
  buildShopAt,
  getRowNames,
  getRowOffset,
  getRows,
  scrollNearbyList,
  waitForRowNames,
} from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

const MAX_MOUNTED_ROW_COUNT = 40;

function buildShops(shopCount: number) {
  return Array.from({ length: shopCount }, (_, index) => buildShopAt(index + 1));
}

/** An element receives a new props object whenever the component that creates it renders. */
function trackRowRenders() {
  const listProps = (row) =>
    row.findAll((node) => typeof node.type === 'string').map((node) => node.props);
  const knownProps = new Set(getRows().flatMap(listProps));
  return function listRenderedRowNames() {
    const rows = getRows();
    return getRowNames().filter((_, index) =>
      listProps(rows[index]).some((props) => !knownProps.has(props)),
    );
  };
}

/** Scrolls to the end of each page in turn, and waits for the first row of the next. */
async function scrollToEnd(shopCount: number) {
  for (let rowNumber = DEFAULT_PAGE_SIZE; rowNumber <= shopCount; rowNumber += DEFAULT_PAGE_SIZE) {
    scrollNearbyList((rowNumber - 5) * ROW_SIZE.height, shopCount);
    await screen.findByText(`Shop ${Math.min(rowNumber + 1, shopCount)}`);
  }
}

it('re-renders only the row whose heart is pressed', async () => {
  const app = await renderApp({ isSignedIn: true, listings: buildShops(3) });
  await screen.findByText('That’s everything within 3 km');
  await waitForRowNames(['Shop 1', 'Shop 2', 'Shop 3']);
  const listRenderedRowNames = trackRowRenders();

  await pressButton(/ Shop 2 .*favourites/);
  await waitFor(() => expect(app.server.listFavouriteIds(app.userId)).toHaveLength(1));

  expect(listRenderedRowNames()).toEqual(['Shop 2']);
});

it('re-renders only the row whose status changes on the minute tick', async () => {
  const lunchShop = buildShopAt(4, { hours: buildDailyHours(['11:00', '14:00']) });
  const app = await renderApp({
    now: parseJapanTime(`${TODAY} 13:29:59`),
    listings: [...buildShops(3), lunchShop],
  });
  await screen.findByText('That’s everything within 3 km');
  await waitForRowNames(['Shop 1', 'Shop 2', 'Shop 3', 'Shop 4']);
  const listRenderedRowNames = trackRowRenders();

  app.services.clock.setTime(parseJapanTime(`${TODAY} 13:30`));
  await screen.findByText('Closes in 30 min');

  expect(listRenderedRowNames()).toEqual(['Shop 4']);
});

it('mounts only a window of 1,000 loaded rows', async () => {
  await renderApp({ listings: buildShops(1000) });
  await screen.findByText('Shop 1');

  await scrollToEnd(1000);

  expect(getRowNames()).toContain('Shop 1000');
  expect(screen.getAllByTestId('listing-row').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('shows the one row that a filter leaves after scrolling far down', async () => {
  const shops = buildShops(100);
  shops[2] = buildShopAt(3, { ecoBox: true, ecoPerk: 'Free soup' });
  await renderApp({ listings: shops });
  await screen.findByText('Shop 1');
  await scrollToEnd(100);

  await pressButton('Eco box only');

  await waitForRowNames(['Shop 3']);
  expect(getRowOffset(getRows()[0])).toBeLessThan(VIEWPORT_SIZE.height);
});
