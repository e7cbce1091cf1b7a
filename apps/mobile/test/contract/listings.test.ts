import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BACKENDS } from './backends';
import { createDraft, publishShop } from './listing-fixtures';

const FIELDS = { name: 'Other name', type: 'shop' } as const;

describe.each(BACKENDS)('listings on the $name', ({ setUp }) => {
  async function setUpWithOwner() {
    const backend = await setUp();
    return { ...backend, owner: await backend.signIn() };
  }

  it('shows a draft to its owner only', async () => {
    const { owner, guest } = await setUpWithOwner();

    const id = await createDraft(owner);

    expect(await owner.getListing(id)).toMatchObject({ id, status: 'draft' });
    await expect(guest.getListing(id)).rejects.toMatchObject({ code: 'listing_not_found' });
  });

  it('lists the own listings, oldest first', async () => {
    const { owner, signIn } = await setUpWithOwner();
    const ids = [await createDraft(owner), await publishShop(owner)];
    await publishShop(await signIn());

    const listings = await owner.listOwnListings();

    expect(listings.map(({ id }) => id)).toEqual(ids);
  });

  it('changes nothing when the owner repeats a creation', async () => {
    const { owner } = await setUpWithOwner();
    const id = await createDraft(owner);

    expect(await owner.createListing(id, FIELDS)).toMatchObject({ name: 'Corner Bento' });
  });

  it('never reuses the id of a deleted listing', async () => {
    const { owner } = await setUpWithOwner();
    const id = await createDraft(owner);

    await owner.deleteListing(id);

    await expect(owner.createListing(id, FIELDS)).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('accepts a repeated deletion', async () => {
    const { owner } = await setUpWithOwner();
    const id = await createDraft(owner);
    await owner.deleteListing(id);

    await expect(owner.deleteListing(id)).resolves.toBeUndefined();
  });

  it('changes only the fields that are sent', async () => {
    const { owner } = await setUpWithOwner();
    const id = await createDraft(owner, { description: 'Since 1982' });

    const listing = await owner.updateListing(id, { phone: '0300000000' });

    expect(listing).toMatchObject({ description: 'Since 1982', phone: '03-0000-0000' });
  });

  it('names what a draft lacks for publishing', async () => {
    const { owner } = await setUpWithOwner();
    const id = await createDraft(owner, { ecoBox: true });

    await expect(owner.updateListing(id, { status: 'published' })).rejects.toMatchObject({
      code: 'not_publishable',
      fields: { position: 'required', menu: 'required', ecoPerk: 'required' },
    });
  });

  it('refuses a write by another user', async () => {
    const { owner, signIn } = await setUpWithOwner();
    const id = await publishShop(owner);
    const otherUser = await signIn();

    await expect(otherUser.updateListing(id, FIELDS)).rejects.toMatchObject({ code: 'not_owner' });
  });

  it('refuses a malformed id', async () => {
    const { guest } = await setUp();

    await expect(guest.getListing('../me')).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('accepts a report from a guest', async () => {
    const { owner, guest } = await setUpWithOwner();
    const id = await publishShop(owner);

    const report = guest.reportListing(id, randomUUID(), { reason: 'closed_down' });

    await expect(report).resolves.toBeUndefined();
  });
});
