import type { Listing } from '@takeout/domain/listing/listing';
import {
  buildDailyHours,
  buildShop,
  buildStop,
  buildTruck,
  TODAY,
} from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { screen, waitFor, within } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { renderApp, type RenderAppOptions } from '../support/render-app';
import { buildEmptyDraft } from './editor-steps';

async function renderDashboard(ownListings: Listing[], options: RenderAppOptions = {}) {
  const app = await renderApp({ ownListings, route: { name: 'OperatorDashboard' }, ...options });
  return { ...app, getSavedListing: () => [...app.server.state.listings.values()][0] };
}

describe('listings', () => {
  it('invites an operator without listings to create one', async () => {
    await renderDashboard([]);

    await pressButton('New listing');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it.each([
    ['Published', buildShop()],
    ['Hidden', buildShop({ status: 'hidden' })],
    ['Suspended', buildShop({ isSuspended: true })],
    ['Draft', buildEmptyDraft()],
    ['2 steps left to publish', buildEmptyDraft()],
  ])('shows "%s" in the row', async (text, listing) => {
    await renderDashboard([listing]);

    const row = await screen.findByRole('button', { name: 'Corner Bento' });

    expect(within(row).getByText(text)).toBeOnTheScreen();
  });

  it('shows a Today card only for a listing that diners can see', async () => {
    await renderDashboard([
      buildShop(),
      buildShop({ status: 'hidden' }),
      buildShop({ isSuspended: true }),
    ]);

    expect(await screen.findAllByText('Today · Tue 12 Jan')).toHaveLength(1);
  });

  it('offers a retry instead of the empty state after a failure', async () => {
    await renderDashboard([buildShop()], {
      prepare: ({ server }) => server.failRequests('GET /me/listings', 'internal_error', 1),
    });

    await pressButton('Retry');

    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });

  it.each([
    ['Schedule ends Sat 16 Jan', [buildStop({ date: '2027-01-16' })]],
    ['No upcoming stops, so diners can’t find you', []],
  ])('warns "%s"', async (warning, stops) => {
    await renderDashboard([buildTruck({ stops })]);

    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });
});

describe('Today card', () => {
  it.each([
    ['Sold out', buildShop(), { soldOutUntil: parseJapanTime(`${TODAY} 20:00`).toISOString() }],
    ['Sold out', buildTruck(), { soldOutUntil: parseJapanTime(`${TODAY} 14:00`).toISOString() }],
    ['Closed today', buildShop(), { closures: [TODAY] }],
    ['Cancel stop', buildTruck(), { stops: [{ isCancelled: true }] }],
  ])('saves "%s" with one tap', async (buttonName, listing, expectedFields) => {
    const app = await renderDashboard([listing]);

    await pressButton(buttonName);

    await screen.findByRole('button', { name: 'Undo' });
    expect(app.getSavedListing()).toMatchObject(expectedFields);
  });

  it.each([
    ['Sold out', buildShop()],
    ['Closed today', buildShop()],
    ['Cancel stop', buildTruck()],
  ])('reopens when "%s" is undone', async (buttonName, listing) => {
    await renderDashboard([listing]);
    await pressButton(buttonName);
    await screen.findByRole('button', { name: 'Undo', disabled: false });

    await pressButton('Undo');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('lets "Sold out" expire with the lunch service', async () => {
    const hours = buildDailyHours(['11:00', '14:00'], ['17:00', '20:00']);
    const app = await renderDashboard([buildShop({ hours })]);
    await pressButton('Sold out');
    await screen.findByText('Shown as sold out until 14:00');

    await app.returnToForeground(parseJapanTime(`${TODAY} 17:00`));

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('closes the previous date at 01:00 inside an overnight interval', async () => {
    const shop = buildShop({ hours: buildDailyHours(['18:00', '02:00']) });
    const app = await renderDashboard([shop], { now: parseJapanTime('2027-01-13 01:00') });

    await pressButton('Closed today');

    await waitFor(() => expect(app.getSavedListing()?.closures).toEqual([TODAY]));
  });

  it('disables "Sold out" outside the opening hours', async () => {
    await renderDashboard([buildShop({ hours: buildDailyHours(['17:00', '20:00']) })]);

    expect(await screen.findByRole('button', { name: 'Sold out' })).toBeDisabled();
  });

  it('disables corrections while offline', async () => {
    const app = await renderDashboard([buildShop()]);
    await screen.findByText('Open');

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Closed today' })).toBeDisabled();
  });

  it('says that a failed change could not be confirmed', async () => {
    const app = await renderDashboard([buildShop()]);
    app.server.failRequests('PUT /listings');

    await pressButton('Sold out');

    expect(await screen.findByText(/couldn’t confirm that change/)).toBeOnTheScreen();
    expect(screen.getByText('Open')).toBeOnTheScreen();
  });

  it('refetches the true status after a lost response', async () => {
    const app = await renderDashboard([buildShop()]);
    app.server.loseResponses('PUT /listings');

    await pressButton('Sold out');

    expect(await screen.findByText('Shown as sold out until 20:00')).toBeOnTheScreen();
  });

  it('explains why a cancelled stop that now overlaps another cannot be restored', async () => {
    await renderDashboard([buildTruck({ stops: [buildStop({ isCancelled: true }), buildStop()] })]);

    await pressButton('Undo');

    expect(await screen.findByText(/another one now overlaps it/)).toBeOnTheScreen();
  });
});
