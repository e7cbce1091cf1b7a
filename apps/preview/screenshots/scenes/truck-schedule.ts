import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { buildStop, buildTruck } from '@takeout/domain/test/factories';
import type { Scene, SceneContext } from '../scene';

type LabelKey = 'addStop' | 'copyToNextWeek' | 'saveAndAddNext';

function buildWeek(): ScheduleStop[] {
  return [
    buildStop({ placeName: '宮下公園', lat: 35.6617, lng: 139.7019 }),
    buildStop({ date: '2027-01-13', placeName: '恵比寿 駅前広場', isCancelled: true }),
    buildStop({ date: '2027-01-14', placeName: 'Aoyama Farmers Market', start: '11:30' }),
    buildStop({ date: '2027-01-16', placeName: '代々木公園', start: '10:00', end: '17:00' }),
  ];
}

function pressButton({ page }: SceneContext, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function pressAction(context: SceneContext, key: LabelKey): Promise<void> {
  const name = context.t(key, { ns: 'truck-schedule' });
  return context.page.getByRole('button', { name, exact: true }).click();
}

async function addStopAtPark(context: SceneContext): Promise<void> {
  await pressAction(context, 'addStop');
  await context.page.getByRole('button', { name: '宮下公園', exact: true }).click();
}

const scheduleScenes: Scene[] = [
  { name: 'week', isMain: true },
  { name: 'empty', buildListings: () => [buildTruck({ stops: [] })] },
  { name: 'copied', run: (context) => pressAction(context, 'copyToNextWeek') },
  {
    name: 'first-stop',
    buildListings: () => [buildTruck({ stops: [] })],
    run: (context) => pressAction(context, 'addStop'),
  },
  {
    name: 'several-days',
    isMain: true,
    async run(context) {
      await addStopAtPark(context);
      await context.page.getByRole('checkbox', { name: '15' }).click();
      await context.page.getByRole('checkbox', { name: '17' }).click();
    },
  },
  {
    name: 'place-search',
    async run(context) {
      await pressAction(context, 'addStop');
      await pressButton(context, context.t('title', { ns: 'place-search' }));
      await context.page.getByRole('searchbox').fill('よよぎ');
      await context.page.getByText('代々木八幡').first().waitFor();
    },
  },
  {
    name: 'missing-location',
    async run(context) {
      await pressAction(context, 'addStop');
      await pressAction(context, 'saveAndAddNext');
    },
  },
  {
    name: 'overlap',
    async run(context) {
      await addStopAtPark(context);
      await context.page.getByRole('checkbox', { name: '14' }).click();
      await pressAction(context, 'saveAndAddNext');
    },
  },
  {
    name: 'save-failed',
    async run(context) {
      await addStopAtPark(context);
      await context.failRequests('PUT /listings');
      await pressAction(context, 'saveAndAddNext');
    },
  },
  {
    name: 'offline',
    async run(context) {
      await addStopAtPark(context);
      await context.setOffline(true);
    },
  },
  { name: 'edit', isMain: true, run: (context) => pressButton(context, /代々木公園/) },
  { name: 'cancelled', run: (context) => pressButton(context, /恵比寿/) },
];

export const scenes: Scene[] = scheduleScenes.map((scene) => ({
  signIn: true,
  buildListings: () => [buildTruck({ stops: buildWeek() })],
  async prepare({ account }) {
    const { items } = (await account.get('/me/listings')).json<{ items: [ListingDetail] }>();
    return { route: { name: 'TruckSchedule', params: { listingId: items[0].id } } };
  },
  ...scene,
}));
