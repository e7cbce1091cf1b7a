import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';
import { createDraft, publishShop } from './listing-fixtures';

describe.each(BACKENDS)('the account on the $name', ({ setUp }) => {
  it('saves a trimmed display name', async () => {
    const diner = await (await setUp()).signIn();

    await diner.updateUser({ displayName: '　Aki ' });

    expect(await diner.getUser()).toMatchObject({ displayName: 'Aki' });
  });

  it('makes a user an operator with the first draft', async () => {
    const owner = await (await setUp()).signIn();

    await createDraft(owner);

    expect(await owner.getUser()).toMatchObject({ role: 'operator', termsAcceptedAt: null });
  });

  it('records the acceptance of the terms at the first publish', async () => {
    const { signIn, clock } = await setUp();
    const owner = await signIn();

    await publishShop(owner);

    expect(await owner.getUser()).toMatchObject({ termsAcceptedAt: clock.now().toISOString() });
  });

  it('deletes the session and the listings with the account', async () => {
    const { guest, signIn } = await setUp();
    const owner = await signIn();
    const id = await publishShop(owner);

    await owner.deleteAccount();

    await expect(owner.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(guest.getListing(id)).rejects.toMatchObject({ code: 'listing_not_found' });
  });
});
