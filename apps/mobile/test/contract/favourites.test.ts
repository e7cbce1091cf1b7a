import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';
import { KARAAGE, publishShop } from './listing-fixtures';

describe.each(BACKENDS)('favourites on the $name', ({ setUp }) => {
  async function setUpWithFavourite() {
    const { signIn } = await setUp();
    const owner = await signIn();
    const diner = await signIn();
    const id = await publishShop(owner);
    await diner.addFavourite(id);
    return { owner, diner, id };
  }

  it('lists the details of favourites, newest first', async () => {
    const { owner, diner, id } = await setUpWithFavourite();
    const newerId = await publishShop(owner);

    await diner.addFavourite(newerId);

    expect(await diner.listFavourites()).toMatchObject([
      { id: newerId },
      { id, isAvailable: true, menu: [KARAAGE] },
    ]);
  });

  it('lists nothing of another user', async () => {
    const { owner } = await setUpWithFavourite();

    expect(await owner.listFavourites()).toEqual([]);
  });

  it('accepts a repeated add', async () => {
    const { diner, id } = await setUpWithFavourite();

    await diner.addFavourite(id);

    expect(await diner.listFavourites()).toHaveLength(1);
  });

  it('accepts a repeated removal', async () => {
    const { diner, id } = await setUpWithFavourite();

    await diner.removeFavourite(id);
    await diner.removeFavourite(id);

    expect(await diner.listFavourites()).toEqual([]);
  });

  it('discloses only the id of a hidden listing', async () => {
    const { owner, diner, id } = await setUpWithFavourite();

    await owner.updateListing(id, { status: 'hidden' });

    expect(await diner.listFavourites()).toEqual([{ id, isAvailable: false }]);
  });

  it('refuses to add a hidden listing', async () => {
    const { owner, diner, id } = await setUpWithFavourite();

    await owner.updateListing(id, { status: 'hidden' });

    await expect(diner.addFavourite(id)).rejects.toMatchObject({ code: 'listing_not_found' });
  });

  it('drops a deleted listing', async () => {
    const { owner, diner, id } = await setUpWithFavourite();

    await owner.deleteListing(id);

    expect(await diner.listFavourites()).toEqual([]);
  });
});
