import { buildShop, buildStop, getPointNorthOf } from '@takeout/domain/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { PIN_IMAGES } from '../../assets/pins/images';
import { FAKE_KAMAKURA } from '../../dev/fake-geocoding';
import { findPin, getPinImage, listPinNames } from '../map/map-steps';
import { choosePlace } from '../place-search/place-search-steps';
import { buildShopAt, getRows, waitForRowNames } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { openSchedule, pickValue } from '../truck-schedule/schedule-steps';

it('check 2: leaves only the ramen pin, in its own colour and icon, under the ramen chip', async () => {
  const listings = [
    buildShopAt(300, { name: 'Noodle Harbour', category: 'ramen' }),
    buildShopAt(900, { name: 'Sushi Minato', category: 'sushi' }),
  ];
  await renderApp({ route: 'Map', listings });
  await findPin('Sushi Minato');

  await pressButton('Ramen');

  await waitFor(() => expect(listPinNames()).toEqual(['Noodle Harbour']));
  expect(await getPinImage('Noodle Harbour')).toEqual(PIN_IMAGES.ramen_shop);
});

it('check 9: shows an overlap error for an overlapping stop, and saves nothing', async () => {
  const app = await openSchedule([buildStop({ start: '11:00', end: '14:00' })]);
  await pressButton('Add a stop on Tue 12 Jan');
  await pressButton('Miyashita Park');
  await pickValue('Start', '13:00');
  await pickValue('End', '15:00');

  await pressButton('Save');

  expect(
    await screen.findByText(
      'This overlaps your stop at Miyashita Park on Tue 12 Jan, 11:00–14:00.',
    ),
  ).toBeVisible();
  expect(app.listSavedStops()).toMatchObject([{ start: '11:00', end: '14:00' }]);
});

it('check 10: offers place search after a denial, then sorts from the chosen place', async () => {
  const listings = [
    buildShop({ name: 'Beach Curry', ...getPointNorthOf(FAKE_KAMAKURA, 1200) }),
    buildShop({ name: 'Temple Bento', ...getPointNorthOf(FAKE_KAMAKURA, 400) }),
  ];
  await renderApp({ isFirstLaunch: true, promptAnswer: 'denied', listings });
  await pressButton('Continue');

  await pressButton('Search for a place');
  await choosePlace('Kamakura');

  await waitForRowNames(['Temple Bento', 'Beach Curry']);
  expect(getRows()[0]).toHaveTextContent(/400 m/);
});
