import { TODAY } from '@takeout/domain/test/factories';
import { parseJapanTime } from '@takeout/domain/time/japan-time';
import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';
import { publishShop } from './listing-fixtures';

describe.each(BACKENDS)('closures and sold-out on the $name', ({ setUp }) => {
  async function setUpWithShop() {
    const owner = await (await setUp()).signIn();
    return { owner, id: await publishShop(owner) };
  }

  it('closes on each date of a range', async () => {
    const { owner, id } = await setUpWithShop();

    const { closures } = await owner.addClosure(id, { date: '2027-01-31', endDate: '2027-02-01' });

    expect(closures).toEqual(['2027-01-31', '2027-02-01']);
  });

  it('reopens on one date of a range', async () => {
    const { owner, id } = await setUpWithShop();
    await owner.addClosure(id, { date: '2027-01-31', endDate: '2027-02-01' });

    const { closures } = await owner.removeClosure(id, { date: '2027-01-31' });

    expect(closures).toEqual(['2027-02-01']);
  });

  it('sells out until closing time', async () => {
    const { owner, id } = await setUpWithShop();

    const { soldOutUntil } = await owner.markSoldOut(id);

    expect(soldOutUntil).toBe(parseJapanTime(`${TODAY} 20:00`).toISOString());
  });

  it('resumes selling', async () => {
    const { owner, id } = await setUpWithShop();
    await owner.markSoldOut(id);

    expect(await owner.clearSoldOut(id)).toMatchObject({ soldOutUntil: null });
  });

  it('refuses to sell out while closed', async () => {
    const { owner, id } = await setUpWithShop();

    await owner.addClosure(id, { date: TODAY });

    await expect(owner.markSoldOut(id)).rejects.toMatchObject({ code: 'not_open' });
  });
});
