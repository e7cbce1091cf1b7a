import { buildStop, buildTruck, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { screen, within } from '@testing-library/react-native';
import { buildShopAt, getRows, waitForRowNames } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

it('check 1: lists the nearest shop first, each with its distance', async () => {
  await renderApp({
    listings: [
      buildShopAt(2500, { name: 'A' }),
      buildShopAt(400, { name: 'B' }),
      buildShopAt(1200, { name: 'C' }),
    ],
  });

  await waitForRowNames(['B', 'C', 'A']);
  const distances = getRows().map((row) => within(row).getByText(/^[\d.]+ k?m$/).props.children);
  expect(distances).toEqual(['400 m', '1.2 km', '2.5 km']);
});

it('check 5: lists only the eco box shop under that filter, and shows its perk on the pass', async () => {
  const ecoShop = buildShopAt(500, { name: 'Green Bento', ecoBox: true, ecoPerk: '10% off' });
  await renderApp({ listings: [buildShopAt(100, { name: 'Plain Curry' }), ecoShop] });
  await waitForRowNames(['Plain Curry', 'Green Bento']);

  await pressButton('Eco box only');
  await waitForRowNames(['Green Bento']);
  await pressButton(/^Green Bento/);
  await pressButton('Show pass');

  expect(within(await screen.findByTestId('pass-ticket')).getByText('10% off')).toBeOnTheScreen();
});

it('check 7: lists a truck at its stop and marks it open', async () => {
  const stop = buildStop({ start: '11:00', end: '14:00', ...getPointNorthOf(SHIBUYA, 1000) });
  await renderApp({ listings: [buildTruck({ stops: [stop] })] });

  const row = within(await screen.findByTestId('listing-row'));
  expect(row.getByText('1.0 km')).toBeOnTheScreen();
  expect(row.getByText('Open · until 14:00')).toBeOnTheScreen();
});

it('check 12: starts empty, with a button that widens the radius', async () => {
  await renderApp();

  expect(await screen.findByText('No takeout within 3 km')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Widen radius to 5 km' })).toBeOnTheScreen();
  expect(getRows()).toEqual([]);
});
