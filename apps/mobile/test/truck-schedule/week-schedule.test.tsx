import { buildStop } from '@takeout/domain/test/factories';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { openSchedule, pickValue, typePlaceName, waitForSchedule } from './schedule-steps';

const mondayStop = buildStop({ date: '2027-01-11', placeName: 'Ebisu Square' });
const nextWeekStop = buildStop({ date: '2027-01-19', placeName: 'Yoyogi Park' });

describe('the week', () => {
  it('lists the stops from Monday to Sunday, past ones included', async () => {
    await openSchedule([mondayStop, buildStop(), nextWeekStop]);

    expect(await screen.findByText('Ebisu Square')).toBeVisible();
    expect(screen.getByText('Miyashita Park')).toBeVisible();
    expect(screen.queryByText('Yoyogi Park')).toBeNull();
  });

  it('moves to the next week', async () => {
    await openSchedule([buildStop(), nextWeekStop]);

    await pressButton('Next week');

    expect(screen.getByText('18–24 Jan')).toBeVisible();
    expect(screen.getByText('Yoyogi Park')).toBeVisible();
  });

  it('starts a stop on the pressed day', async () => {
    await openSchedule([]);

    await pressButton('Add a stop on Fri 15 Jan');

    expect(await screen.findByRole('button', { name: 'Date, Fri 15 Jan' })).toBeVisible();
  });

  it('offers no new stop on a past day', async () => {
    await openSchedule([]);

    expect(screen.getByRole('button', { name: 'Add a stop on Mon 11 Jan' })).toBeDisabled();
  });

  it('disables its writes offline', async () => {
    const app = await openSchedule([buildStop()]);

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Add stop' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Copy to next week' })).toBeDisabled();
  });
});

describe('when the past stops fail to load', () => {
  function openFailingSchedule() {
    return openSchedule([mondayStop], {
      prepare: ({ server }) => server.failRequests('GET /listings/', 'internal_error', 1),
    });
  }

  it('says so instead of calling the week empty', async () => {
    await openFailingSchedule();

    expect(await screen.findByText('Stops before today didn’t load.')).toBeVisible();
    expect(screen.queryByText('No stops this week')).toBeNull();
  });

  it('loads them on Retry', async () => {
    await openFailingSchedule();

    await pressButton('Retry');

    expect(await screen.findByText('Ebisu Square')).toBeVisible();
  });
});

describe('"Copy to next week"', () => {
  it('shows the copies with both counts', async () => {
    const cancelledStop = buildStop({ date: '2027-01-13', isCancelled: true });
    await openSchedule([mondayStop, buildStop(), cancelledStop]);

    await pressButton('Copy to next week');

    expect(await screen.findByText(/^2 copied to this week, 1 skipped/)).toBeVisible();
    expect(await screen.findByText('18–24 Jan')).toBeVisible();
    expect(screen.getByText('Ebisu Square')).toBeVisible();
  });

  it('adds nothing when it is repeated', async () => {
    const app = await openSchedule([buildStop()]);
    await pressButton('Copy to next week');
    await pressButton('Back to this week');

    await pressButton('Copy to next week');

    expect(await screen.findByText(/^0 copied to this week, 1 skipped/)).toBeVisible();
    expect(app.listSavedStops()).toHaveLength(2);
  });

  it('fills an empty week from the previous one', async () => {
    await openSchedule([buildStop()]);
    await pressButton('Next week');

    await pressButton('Copy the previous week');

    expect(await screen.findByText('Miyashita Park')).toBeVisible();
  });

  it('reports a failure', async () => {
    const app = await openSchedule([buildStop()]);
    app.server.failRequests('POST /listings');

    await pressButton('Copy to next week');

    expect(await screen.findByText(/Couldn’t save/)).toBeVisible();
  });
});

describe('an existing stop', () => {
  async function editStop(stops = [buildStop()]) {
    const app = await openSchedule(stops);
    await pressButton(/Miyashita Park/);
    await screen.findByText('Edit stop');
    return app;
  }

  it('is changed in place', async () => {
    const stop = buildStop();
    const app = await editStop([stop]);

    await typePlaceName('North gate');
    await pressButton('Save');

    expect(await screen.findByText('North gate')).toBeVisible();
    expect(app.listSavedStops()).toMatchObject([{ id: stop.id, placeName: 'North gate' }]);
  });

  it('is followed to the week that it moves to', async () => {
    await editStop();

    await pickValue('Date', '2027-01-20');
    await pressButton('Save');

    expect(await screen.findByText('18–24 Jan')).toBeVisible();
  });

  it('stays in the schedule when it is cancelled', async () => {
    const app = await editStop();

    await pressButton('Cancel stop');

    expect(await screen.findByText('Cancelled')).toBeVisible();
    expect(app.listSavedStops()).toMatchObject([{ isCancelled: true }]);
  });

  it('is restored', async () => {
    const app = await editStop([buildStop({ isCancelled: true })]);

    await pressButton('Restore stop');

    await waitForSchedule();
    expect(app.listSavedStops()).toMatchObject([{ isCancelled: false }]);
  });

  it('is not restored over a stop that has taken its time', async () => {
    await editStop([buildStop({ isCancelled: true }), buildStop({ placeName: 'Ebisu Square' })]);

    await pressButton('Restore stop');

    expect(await screen.findByText(/overlaps your stop at Ebisu Square/)).toBeVisible();
  });

  it.each([
    { isConfirmed: true, expectedCount: 0 },
    { isConfirmed: false, expectedCount: 1 },
  ])('is deleted only on confirmation: $isConfirmed', async ({ isConfirmed, expectedCount }) => {
    const app = await editStop();

    await pressButton('Delete stop');
    await app.answerDialog(isConfirmed);

    expect(app.listSavedStops()).toHaveLength(expectedCount);
  });

  it('leaves the list when it is deleted from a past day', async () => {
    const app = await editStop([buildStop({ date: '2027-01-11' })]);

    await pressButton('Delete stop');
    await app.answerDialog(true);

    expect(await screen.findByText('No stops this week')).toBeVisible();
  });
});
