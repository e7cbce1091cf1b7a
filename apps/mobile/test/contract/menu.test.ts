import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';
import { KARAAGE, publishShop } from './listing-fixtures';

const NORI = { name: 'Nori bento', priceYen: 520 };

describe.each(BACKENDS)('the menu on the $name', ({ setUp }) => {
  async function setUpWithShop() {
    const { guest, signIn } = await setUp();
    const owner = await signIn();
    const id = await publishShop(owner);
    const [karaage] = (await owner.getListing(id)).menu;
    return { guest, owner, id, karaage };
  }

  it('adds an item at the end', async () => {
    const { guest, owner, id } = await setUpWithShop();

    await owner.saveMenuItem(id, randomUUID(), NORI);

    expect(await guest.getListing(id)).toMatchObject({ menu: [KARAAGE, NORI] });
  });

  it('adds and reorders several items at once', async () => {
    const { owner, id, karaage } = await setUpWithShop();

    const { menu } = await owner.saveMenuItems(id, [
      { ...karaage, sortOrder: 1 },
      { ...NORI, id: randomUUID(), sortOrder: 0 },
    ]);

    expect(menu).toMatchObject([NORI, KARAAGE]);
  });

  it('deletes an item', async () => {
    const { owner, id, karaage } = await setUpWithShop();
    await owner.saveMenuItem(id, randomUUID(), NORI);

    expect(await owner.deleteMenuItem(id, karaage.id)).toMatchObject({ menu: [NORI] });
  });

  it('keeps the last item of a published listing', async () => {
    const { owner, id, karaage } = await setUpWithShop();

    await expect(owner.deleteMenuItem(id, karaage.id)).rejects.toMatchObject({
      code: 'not_publishable',
      fields: { menu: 'required' },
    });
  });
});
