import { buildStop, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_ADDRESS, FAKE_KAMAKURA } from '../../dev/fake-geocoding';
import { getCameraDistance, getMap } from '../map/map-steps';
import { choosePlace } from '../place-search/place-search-steps';
import { pressButton } from '../support/press-button';
import { actAsync, type RenderAppOptions } from '../support/render-app';
import {
  openSchedule,
  pickValue,
  toggleDays,
  typePlaceName,
  waitForSchedule,
} from './schedule-steps';

const GATE = getPointNorthOf(SHIBUYA, 80);

async function addFirstStop(options?: RenderAppOptions) {
  const app = await openSchedule([], options);
  await pressButton('Add stop');
  await screen.findByLabelText('Place name');
  return app;
}

/** Starts a Wednesday stop at the location of today's stop. */
async function addStopAtPark() {
  const app = await openSchedule([buildStop()]);
  await pressButton('Add stop');
  await pressButton('Miyashita Park');
  return app;
}

const pressMap = (position: object) => actAsync(() => fireEvent(getMap(), 'mapPress', position));

async function saveStop(label = 'Save') {
  await pressButton(label);
  await waitForSchedule();
}

describe('the location', () => {
  it('takes its name, pin and camera from place search', async () => {
    const app = await addFirstStop();

    await pressButton('Search for a place');
    await choosePlace('Kamakura');
    expect(getCameraDistance(FAKE_KAMAKURA)).toBe(0);
    await saveStop();

    const { lat, lng } = FAKE_KAMAKURA;
    expect(app.listSavedStops()).toMatchObject([{ placeName: 'Kamakura', lat, lng }]);
  });

  it('keeps a typed name when a place is chosen', async () => {
    await addFirstStop();
    await typePlaceName('East exit');

    await pressButton('Search for a place');
    await choosePlace('Kamakura');

    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('East exit');
  });

  it('is named after the address of a tapped point', async () => {
    await addFirstStop();

    await pressMap(GATE);

    expect(await screen.findByDisplayValue(FAKE_ADDRESS)).toBeVisible();
  });

  it('can be named by hand when the address lookup fails', async () => {
    const lookup = () => Promise.reject(new Error('Reverse geocoder is unreachable'));
    const app = await addFirstStop({ services: { reverseGeocoder: { lookup } } });

    await pressMap(GATE);
    await typePlaceName('North gate');
    await saveStop();

    expect(app.listSavedStops()).toMatchObject([{ placeName: 'North gate', ...GATE }]);
  });

  it('follows a dragged pin, while the camera stays still', async () => {
    const app = await addStopAtPark();

    await actAsync(() => fireEvent(screen.getByLabelText('Pin'), 'dragEnd', GATE));
    expect(getCameraDistance(SHIBUYA)).toBe(0);
    await saveStop();

    expect(app.listSavedStops()[1]).toMatchObject({ placeName: 'Miyashita Park', ...GATE });
  });

  it('can be the current position', async () => {
    await addFirstStop({ position: GATE });

    await pressButton('Use my current position');

    expect(await screen.findByLabelText('Pin')).toHaveProp('position', GATE);
  });

  it('says why the current position is unavailable', async () => {
    await addFirstStop({ permission: 'denied' });

    await pressButton('Use my current position');

    expect(await screen.findByText(/Location is off for this app/)).toBeVisible();
  });
});

describe('quick entry', () => {
  it('saves one stop on each ticked day', async () => {
    const app = await addStopAtPark();

    await toggleDays('Thu 14 Jan', 'Sat 16 Jan');
    await saveStop('Save 3 stops');

    const dates = app.listSavedStops().map(({ date }) => date);
    expect(dates).toEqual(['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-16']);
  });

  it.each([
    { title: 'also reuses its times', pick: null, expectedTimes: ['11:00', '14:00'] },
    { title: 'keeps a picked start', pick: ['Start', '18:00'], expectedTimes: ['18:00', '21:00'] },
    { title: 'keeps a picked end', pick: ['End', '22:00'], expectedTimes: ['17:00', '22:00'] },
  ])('reusing a location $title', async ({ pick, expectedTimes }) => {
    const dinnerStop = buildStop({ placeName: 'Ebisu Square', start: '17:00', end: '21:00' });
    const app = await openSchedule([buildStop(), dinnerStop]);
    await pressButton('Add stop');
    if (pick) await pickValue(...pick);

    await pressButton('Miyashita Park');
    await saveStop();

    const [start, end] = expectedTimes;
    expect(app.listSavedStops()[2]).toMatchObject({ start, end });
  });

  it('moves to the next day with the same times after "Save and add next"', async () => {
    await addStopAtPark();
    await pickValue('End', '15:00');

    await pressButton('Save and add next');

    expect(await screen.findByRole('button', { name: 'Date, Thu 14 Jan' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'End, 15:00' })).toBeVisible();
  });

  it('creates a separate stop after "Save and add next"', async () => {
    const app = await addStopAtPark();
    await pressButton('Save and add next');
    await screen.findByRole('button', { name: 'Date, Thu 14 Jan' });

    await pressButton('Miyashita Park');
    await saveStop();

    expect(app.listSavedStops()).toHaveLength(3);
  });
});

describe('errors', () => {
  it('asks for the name and the pin at their fields', async () => {
    await addFirstStop();

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeVisible();
    expect(screen.getByText(/tap the map to place the pin/)).toBeVisible();
  });

  it('refuses an end before the start', async () => {
    await addStopAtPark();
    await pickValue('End', '10:00');

    await pressButton('Save');

    expect(await screen.findByText('The end must be later than the start.')).toBeVisible();
  });

  it('refuses a pin outside Japan', async () => {
    await addStopAtPark();
    await pressMap({ lat: 37.56, lng: 126.97 });

    await pressButton('Save');

    expect(await screen.findByText('Choose a place in Japan.')).toBeVisible();
  });

  it('saves none of several days when one of them overlaps', async () => {
    const app = await openSchedule([buildStop({ date: '2027-01-14' })]);
    await pressButton('Add stop');
    await pressButton('Miyashita Park');
    await toggleDays('Thu 14 Jan');

    await pressButton('Save 2 stops');

    expect(await screen.findByText(/overlaps your stop .* Thu 14 Jan/)).toBeVisible();
    expect(app.listSavedStops()).toHaveLength(1);
  });
});

describe('unsaved input', () => {
  it('creates nothing twice when a save is repeated after a lost response', async () => {
    const app = await addStopAtPark();
    await toggleDays('Thu 14 Jan');
    app.server.loseResponses('PUT /listings', 2);
    await pressButton('Save 2 stops');
    await waitFor(() => expect(app.server.listRequests('PUT /listings')).toHaveLength(2));
    await screen.findByRole('button', { name: 'Save 2 stops', disabled: false });

    await saveStop('Save 2 stops');

    expect(app.listSavedStops()).toHaveLength(3);
  });

  it('survives a restart', async () => {
    const app = await addStopAtPark();
    await toggleDays('Sat 16 Jan');

    await app.reopenSchedule();
    await pressButton('Continue');
    await saveStop('Save 2 stops');

    expect(app.listSavedStops()[2]).toMatchObject({ date: '2027-01-16', ...SHIBUYA });
  });

  it('cannot be saved offline, and is still there on reconnecting', async () => {
    const app = await addStopAtPark();

    await app.setOffline(true);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await app.setOffline(false);
    await saveStop();

    expect(app.listSavedStops()).toHaveLength(2);
  });

  it('is not left without a question', async () => {
    const app = await addStopAtPark();

    await pressButton('Back');
    const dialog = await app.answerDialog(false);

    expect(dialog.title).toBe('Discard your changes?');
    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Miyashita Park');
  });
});
