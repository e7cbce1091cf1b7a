import { buildStop, buildTruck } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { toStopRow } from '../../src/features/listings/listing-rows';
import { listNearbyNames } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';

async function setUpTruck(...stops) {
  const truck = buildTruck({ stops });
  const testServer = await setUpListings(truck);
  const url = `/listings/${truck.id}/stops`;
  return {
    ...testServer,
    truck,
    url,
    putStop: (stop) => testServer.owner.put(`${url}/${stop.id}`, stop),
    listStops: async (client = testServer.owner) => (await client.get(url)).json().items,
  };
}

it('adds a stop that touches another, and once when the request is retried', async () => {
  const { putStop, listStops } = await setUpTruck(buildStop({ start: '11:00', end: '14:00' }));
  const stop = buildStop({ start: '14:00', end: '24:00' });
  await putStop(stop);

  const response = await putStop(stop);

  expect(response.statusCode).toBe(200);
  expect(await listStops()).toMatchObject([{ end: '14:00' }, { end: '24:00' }]);
});

it('refuses an overlapping stop and saves nothing', async () => {
  const { truck, putStop, listStops } = await setUpTruck(buildStop());

  const response = await putStop(buildStop({ start: '13:00', end: '15:00' }));

  expect(response.json().error).toMatchObject({
    code: 'stop_overlap',
    fields: { start: 'overlap' },
  });
  expect(await listStops()).toEqual(truck.stops);
});

it('accepts exactly one of several concurrent overlapping stops', async () => {
  const { putStop, listStops } = await setUpTruck();
  const stops = Array.from({ length: 8 }, (_, index) => buildStop({ start: `11:0${index}` }));

  const responses = await Promise.all(stops.map(putStop));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
    200,
    ...Array(7).fill(409),
  ]);
  expect(await listStops()).toHaveLength(1);
});

it('has the database refuse an overlap that bypasses the API', async () => {
  const { truck, database } = await setUpTruck(buildStop());
  const row = toStopRow(buildStop({ listingId: truck.id }));

  const insert = database.insertInto('stops').values(row).execute();

  await expect(insert).rejects.toMatchObject({ constraint: 'stops_do_not_overlap' });
});

it('lets a stop take the time of a cancelled one', async () => {
  const { putStop } = await setUpTruck(buildStop({ isCancelled: true }));

  const response = await putStop(buildStop());

  expect(response.json().stops).toHaveLength(2);
});

it('takes a truck out of searches, but leaves it published, when its stop is cancelled', async () => {
  const stop = buildStop();
  const { guest, putStop } = await setUpTruck(stop);

  const response = await putStop({ ...stop, isCancelled: true });

  expect(response.json().status).toBe('published');
  expect(await listNearbyNames(guest)).toEqual([]);
});

it('deletes a stop', async () => {
  const { owner, truck, url, listStops } = await setUpTruck(
    buildStop(),
    buildStop({ date: '2027-01-13' }),
  );

  await owner.delete(`${url}/${truck.stops[0].id}`);

  expect(await listStops()).toEqual(truck.stops.slice(1));
});

it('shows past stops to the owner only', async () => {
  const { guest, truck, listStops } = await setUpTruck(
    buildStop({ date: '2027-01-11' }),
    buildStop(),
  );

  expect(await listStops()).toEqual(truck.stops);
  expect(await listStops(guest)).toEqual(truck.stops.slice(1));
});

it('copies a week, and adds nothing when the request is repeated', async () => {
  const { owner, url, listStops } = await setUpTruck(
    buildStop({ date: '2027-01-11' }),
    buildStop(),
  );

  const firstResponse = await owner.post(`${url}/copy`, { weekStartDate: '2027-01-11' });
  const secondResponse = await owner.post(`${url}/copy`, { weekStartDate: '2027-01-11' });

  expect(firstResponse.json()).toEqual({ copiedCount: 2, skippedCount: 0 });
  expect(secondResponse.json()).toEqual({ copiedCount: 0, skippedCount: 2 });
  expect((await listStops()).slice(2)).toMatchObject([
    { date: '2027-01-18' },
    { date: '2027-01-19' },
  ]);
});
