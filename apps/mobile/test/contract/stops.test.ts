import { buildStop } from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';
import { publishTruck } from './listing-fixtures';

describe.each(BACKENDS)('stops on the $name', ({ setUp }) => {
  async function setUpWithTruck() {
    const backend = await setUp();
    const owner = await backend.signIn();
    const stop = buildStop({ start: '11:00', end: '14:00' });
    return { ...backend, owner, stop, id: await publishTruck(owner, stop) };
  }

  it('refuses an overlapping stop', async () => {
    const { owner, id } = await setUpWithTruck();
    const stop = buildStop({ start: '13:00', end: '15:00' });

    await expect(owner.saveStop(id, stop.id, stop)).rejects.toMatchObject({
      code: 'stop_overlap',
      fields: { start: 'overlap' },
    });
  });

  it('keeps a cancelled stop in the schedule, without a position', async () => {
    const { owner, id, stop } = await setUpWithTruck();

    const truck = await owner.saveStop(id, stop.id, { ...stop, isCancelled: true });

    expect(truck).toMatchObject({ lat: null, stops: [{ id: stop.id, isCancelled: true }] });
  });

  it('deletes a stop', async () => {
    const { owner, id, stop } = await setUpWithTruck();

    expect(await owner.deleteStop(id, stop.id)).toMatchObject({ stops: [] });
  });

  it('copies a week once', async () => {
    const { owner, id } = await setUpWithTruck();

    const first = await owner.copyStopsToNextWeek(id, '2027-01-11');
    const second = await owner.copyStopsToNextWeek(id, '2027-01-11');

    expect(first).toEqual({ copiedCount: 1, skippedCount: 0 });
    expect(second).toEqual({ copiedCount: 0, skippedCount: 1 });
  });

  it('lists past stops for the owner only', async () => {
    const { owner, guest, id, clock } = await setUpWithTruck();

    clock.setTime(parseJapanTime('2027-01-13 12:00'));

    expect(await owner.listStops(id)).toHaveLength(1);
    expect(await guest.listStops(id)).toEqual([]);
  });
});
