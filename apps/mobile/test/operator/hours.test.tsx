import {
  buildDailyHours,
  buildShop,
  MONDAY,
  SATURDAY,
  SUNDAY,
  TUESDAY,
} from '@takeout/domain/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { actAsync } from '../support/render-app';
import { buildEmptyDraft, pickValue, renderEditor, toggleSwitch } from './editor-steps';

const LUNCH = [{ open: '11:00', close: '14:00' }];

const openHours = (listing = buildShop()) => renderEditor(listing, ['Opening hours']);

function toggleDay(name: string, groupIndex = 0) {
  return actAsync(() => fireEvent.press(screen.getAllByRole('checkbox', { name })[groupIndex]));
}

describe('opening hours', () => {
  it('applies the first hours to every day', async () => {
    const app = await openHours(buildEmptyDraft());
    await pickValue(/^Closes,/, '14:00');

    await pressButton('Save');

    await app.expectSaved({ hours: buildDailyHours(['11:00', '14:00']) });
  });

  it('saves a second interval that passes midnight', async () => {
    const app = await openHours(buildShop({ hours: { [MONDAY]: LUNCH } }));
    await pressButton('Add a time');
    await pickValue('Closes, 21:00', '01:00');

    await pressButton('Save');

    await app.expectSaved({ hours: { [MONDAY]: [...LUNCH, { open: '17:00', close: '01:00' }] } });
  });

  it('saves a closing time of midnight as 24:00', async () => {
    const app = await openHours();
    await pickValue(/^Closes,/, '00:00');

    await pressButton('Save');

    await app.expectSaved({ hours: buildDailyHours(['10:00', '24:00']) });
  });

  it('saves 24 hours', async () => {
    const app = await openHours();
    await pressButton('Open 24 hours');

    await pressButton('Save');

    await app.expectSaved({ hours: buildDailyHours(['00:00', '24:00']) });
  });

  it('copies hours to another day, replacing its own', async () => {
    const hours = { [MONDAY]: LUNCH, [SATURDAY]: [{ open: '09:00', close: '12:00' }] };
    const app = await openHours(buildShop({ hours }));
    await toggleDay('Sat');

    await pressButton('Save');

    await app.expectSaved({ hours: { [MONDAY]: LUNCH, [SATURDAY]: LUNCH } });
  });

  it('makes an unticked day a day off', async () => {
    const app = await openHours(buildShop({ hours: { [TUESDAY]: LUNCH, [SUNDAY]: LUNCH } }));
    await toggleDay('Sun');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Preview' });
    expect(app.getSavedListing()?.hours).toEqual({ [TUESDAY]: LUNCH });
  });

  it('warns about hours that have no day', async () => {
    await openHours();

    await pressButton('Different hours on other days');

    expect(screen.getByText(/Without a day they aren’t saved/)).toBeOnTheScreen();
  });

  it('saves "Closed on public holidays"', async () => {
    const app = await openHours();
    await toggleSwitch('Closed on public holidays', true);

    await pressButton('Save');

    await app.expectSaved({ closedOnHolidays: true });
  });

  it.each([
    ['18:00', 'This overlaps another time.'],
    ['11:00', 'Opening and closing times must differ.'],
  ])('refuses a lunch service that closes at %s', async (close, message) => {
    const app = await openHours(
      buildShop({ hours: buildDailyHours(['11:00', '14:00'], ['17:00', '20:00']) }),
    );
    await pickValue('Closes, 14:00', close);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.server.listRequests('PATCH')).toEqual([]);
  });
});

describe('temporary closures', () => {
  it('adds one date', async () => {
    const app = await renderEditor(buildShop(), ['Temporary closures']);
    await pickValue(/^First day/, '2027-01-20');

    await pressButton('Add closure');

    await app.expectSaved({ closures: ['2027-01-20'] });
  });

  it('adds a range', async () => {
    const app = await renderEditor(buildShop(), ['Temporary closures']);
    await pickValue(/^Last day/, '2027-01-15');

    await pressButton('Add closure');

    await app.expectSaved({ closures: ['2027-01-13', '2027-01-14', '2027-01-15'] });
  });

  it('removes a range and keeps the other dates', async () => {
    const closures = ['2027-01-20', '2027-01-21', '2027-02-03'];
    const app = await renderEditor(buildShop({ closures }), ['Temporary closures']);

    await pressButton('Remove 20–21 Jan');

    await app.expectSaved({ closures: ['2027-02-03'] });
  });
});
