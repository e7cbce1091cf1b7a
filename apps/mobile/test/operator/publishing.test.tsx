import { buildMenuItem, buildShop, buildTruck } from '@takeout/domain/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { buildEmptyDraft, renderEditor, toggleSwitch, typeText } from './editor-steps';

describe('publishing', () => {
  it.each([
    ['Choose a category', buildShop({ status: 'draft', category: null })],
    ['Put your shop on the map', buildShop({ status: 'draft', lat: null, lng: null })],
    ['Add at least one item', buildShop({ status: 'draft', menu: [] })],
    ['Add an upcoming stop', buildTruck({ status: 'draft', stops: [] })],
  ])('is blocked with the error "%s" at its section', async (message, listing) => {
    const app = await renderEditor(listing, ['Publish']);

    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
    expect(app.server.listRequests('PATCH')).toEqual([]);
  });

  it('waits for the terms to be accepted the first time', async () => {
    const app = await renderEditor(buildShop({ status: 'draft' }), ['Publish']);

    expect(await screen.findByText('Before you publish')).toBeOnTheScreen();
    expect(app.getSavedListing()?.status).toBe('draft');
  });

  it('saves the eco box perk with the listing', async () => {
    const app = await renderEditor(buildShop({ status: 'draft' }));
    await toggleSwitch('Accept the eco box', true);
    await typeText('Perk for eco box users', ' 10% off ');

    await pressButton('Publish');
    await pressButton('Agree and publish');

    await app.expectSaved({ status: 'published', ecoBox: true, ecoPerk: '10% off' });
  });

  it('does not ask for the terms a second time', async () => {
    const secondDraft = buildShop({ name: 'Naan Stand', status: 'draft' });
    const app = await renderApp({
      ownListings: [buildShop({ status: 'draft' }), secondDraft],
      route: { name: 'OperatorDashboard' },
    });
    for (const name of ['Corner Bento', 'Publish', 'Agree and publish']) await pressButton(name);

    await pressButton('Naan Stand');
    await pressButton('Publish');

    await waitFor(() =>
      expect(app.server.state.listings.get(secondDraft.id)?.status).toBe('published'),
    );
  });

  it('is not offered for a suspended listing', async () => {
    await renderEditor(buildShop({ status: 'hidden', isSuspended: true }));

    expect(screen.getByText(/has been suspended/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
  });
});

describe('preview', () => {
  it('shows a draft as diners will see it, with the perk that was just typed', async () => {
    await renderEditor(buildEmptyDraft({ ecoBox: true, menu: [buildMenuItem()] }));
    await typeText('Perk for eco box users', 'Free miso soup');

    await pressButton('Preview');

    expect(await screen.findByText('Free miso soup')).toBeOnTheScreen();
    expect(screen.getByText('¥680')).toBeOnTheScreen();
  });

  it('opens offline, where the typed perk cannot be saved first', async () => {
    const app = await renderEditor(buildEmptyDraft({ ecoBox: true }));
    await typeText('Perk for eco box users', 'Free miso soup');
    await app.setOffline(true);

    await pressButton('Preview');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('an edit that a published listing cannot take', () => {
  async function deleteLastMenuItem() {
    const app = await renderEditor(buildShop(), ['Menu', 'Karaage bento', 'Delete item']);
    await app.answerDialog(true);
    return app;
  }

  it('is refused with its reason', async () => {
    const app = await deleteLastMenuItem();

    const dialog = await app.answerDialog(false);

    expect(dialog.message).toBe('A published listing needs at least one menu item.');
    expect(app.getSavedListing()).toMatchObject({ status: 'published', menu: [{ priceYen: 680 }] });
  });

  it('is saved when the operator agrees to hide the listing', async () => {
    const app = await deleteLastMenuItem();

    await app.answerDialog(true);

    await app.expectSaved({ status: 'hidden', menu: [] });
  });

  it('marks the emptied perk field when the operator declines', async () => {
    const app = await renderEditor(buildShop({ ecoBox: true, ecoPerk: '10% off' }));
    await typeText('Perk for eco box users', '　');
    await pressButton('Save');

    await app.answerDialog(false);

    expect(await screen.findByText('Enter a perk, or turn the eco box off.')).toBeOnTheScreen();
  });
});

describe('hiding and deleting', () => {
  it('hides a published listing', async () => {
    const app = await renderEditor(buildShop(), ['Hide listing']);

    await app.answerDialog(true);

    await app.expectSaved({ status: 'hidden' });
  });

  it('returns to the dashboard without the deleted listing', async () => {
    const app = await renderApp({
      ownListings: [buildShop()],
      route: { name: 'OperatorDashboard' },
    });
    await pressButton('Corner Bento');
    await pressButton('Delete listing');

    await app.answerDialog(true);

    expect(await screen.findByText('List your shop or food truck')).toBeOnTheScreen();
    expect(app.server.state.listings.size).toBe(0);
  });

  it('keeps the listing when the deletion is cancelled', async () => {
    const app = await renderEditor(buildShop(), ['Delete listing']);

    await app.answerDialog(false);

    expect(app.getSavedListing()).toBeDefined();
  });
});
