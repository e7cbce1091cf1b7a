import { MAX_MENU_ITEM_COUNT } from '@takeout/domain/listing/menu-item';
import { buildMenuItem, buildShop } from '@takeout/domain/test/factories';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { buildEmptyDraft, renderEditor, typeText } from './editor-steps';

const PRICE_LABEL = 'Price in yen, tax included';

async function typeItem(name: string, price: string) {
  await typeText('Item name', name);
  await typeText(PRICE_LABEL, price);
}

const buildShopWithItems = (...names: string[]) =>
  buildShop({ menu: names.map((name) => buildMenuItem({ name })) });

describe('menu items', () => {
  it('adds an item with a full-width price and a note', async () => {
    const app = await renderEditor(buildEmptyDraft(), ['Menu', 'Add item']);
    await typeItem('のり弁', '１，２００円');
    await typeText('Note (optional)', '数量限定');

    await pressButton('Save');

    expect(await screen.findByText('¥1,200')).toBeOnTheScreen();
    await app.expectSaved({ menu: [{ name: 'のり弁', priceYen: 1200, note: '数量限定' }] });
  });

  it('empties the form after "Save and add next"', async () => {
    await renderEditor(buildEmptyDraft(), ['Menu', 'Add item']);
    await typeItem('のり弁', '450');

    await pressButton('Save and add next');

    await screen.findByText('Added のり弁. 1 on the menu so far.');
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('');
    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('');
  });

  it('adds consecutive items in order', async () => {
    const app = await renderEditor(buildEmptyDraft(), ['Menu', 'Add item']);
    await typeItem('のり弁', '450');
    await pressButton('Save and add next');
    await screen.findByRole('button', { name: 'Done' });

    await typeItem('鮭弁', '550');
    await pressButton('Save');

    await app.expectSaved({ menu: [{ name: 'のり弁' }, { name: '鮭弁' }] });
  });

  it.each([
    ['800円＋税', 'Enter the price in whole yen, tax included.'],
    ['100001', 'Enter a price of ¥100,000 or less.'],
  ])('refuses the price %j at its field', async (price, message) => {
    await renderEditor(buildEmptyDraft(), ['Menu', 'Add item']);
    await typeItem('のり弁', price);

    await pressButton('Save');

    expect(await screen.findByHintText(message)).toBe(screen.getByLabelText(PRICE_LABEL));
  });

  it('edits an item without moving it', async () => {
    const app = await renderEditor(buildShopWithItems('Tea', 'Soup'), ['Menu', 'Tea']);
    await typeText(PRICE_LABEL, '150');

    await pressButton('Save');

    await app.expectSaved({ menu: [{ name: 'Tea', priceYen: 150 }, { name: 'Soup' }] });
  });

  it('deletes an item after a confirmation', async () => {
    const app = await renderEditor(buildShopWithItems('Tea', 'Soup'), [
      'Menu',
      'Tea',
      'Delete item',
    ]);

    await app.answerDialog(true);

    await app.expectSaved({ menu: [{ name: 'Soup' }] });
  });

  it.each([
    ['Move Rice to the top', ['Rice', 'Tea', 'Soup']],
    ['Move Rice up', ['Tea', 'Rice', 'Soup']],
    ['Move Tea down', ['Soup', 'Tea', 'Rice']],
  ])('saves the order after "%s"', async (buttonName, expectedNames) => {
    const app = await renderEditor(buildShopWithItems('Tea', 'Soup', 'Rice'), ['Menu', 'Reorder']);
    await pressButton(buttonName);

    await pressButton('Save');

    await app.expectSaved({ menu: expectedNames.map((name) => ({ name })) });
  });

  it('adds one item when a save is retried after a lost response', async () => {
    const app = await renderEditor(buildEmptyDraft(), ['Menu', 'Add item']);
    app.server.loseResponses('PUT /listings', 2);
    await typeItem('のり弁', '450');
    await pressButton('Save');
    await screen.findByText(/Couldn’t save/);

    await pressButton('Save');

    await screen.findByText('¥450');
    expect(app.getSavedListing()?.menu).toHaveLength(1);
  });

  it('does not restore the input of an item that was saved although its response was lost', async () => {
    const app = await renderEditor(buildEmptyDraft(), ['Menu', 'Add item']);
    app.server.loseResponses('PUT /listings');
    await typeItem('のり弁', '450');
    await pressButton('Save');
    await screen.findByText(/Couldn’t save/);

    await app.restart(app.route);
    await pressButton('Menu');
    await pressButton('Add item');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('');
  });
});

describe('pasted menu', () => {
  async function pasteMenu(text: string, listing = buildEmptyDraft()) {
    const app = await renderEditor(listing, ['Menu', 'Paste menu']);
    await typeText('Your menu', text);
    return app;
  }

  it('previews the name and price of each line', async () => {
    await pasteMenu('のり弁 ４５０円\n\n2色丼　￥600');

    for (const text of ['のり弁', '¥450', '2色丼', '¥600']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('adds 40 items in one request', async () => {
    const items = Array.from({ length: 40 }, (_, index) => ({
      name: `Bento #${index}`,
      priceYen: 500 + index,
    }));
    const app = await pasteMenu(
      items.map(({ name, priceYen }) => `${name}\t${priceYen}`).join('\n'),
    );

    await pressButton('Add 40 items');

    await app.expectSaved({ menu: items });
    expect(app.server.listRequests('PATCH')).toHaveLength(1);
  });

  it('keeps an unreadable line in the field after adding the others', async () => {
    await pasteMenu('のり弁 450円\n刺身 時価');

    await pressButton('Add 1 item');

    expect(await screen.findByDisplayValue('刺身 時価')).toBeOnTheScreen();
    expect(screen.getByText('Needs a name and one price with tax')).toBeOnTheScreen();
  });

  it('skips a line that is already on the menu', async () => {
    const app = await pasteMenu('Karaage bento 680\nTea 150', buildShop());

    await pressButton('Add 1 item');

    await app.expectSaved({ menu: [{ name: 'Karaage bento' }, { name: 'Tea' }] });
  });

  it('adds nothing twice when a save is retried without any response in between', async () => {
    const app = await pasteMenu('のり弁 450円\n鮭弁 550円');
    const restoreResponses = app.server.loseResponses('');
    await pressButton('Add 2 items');
    await screen.findByText(/Couldn’t save/);
    restoreResponses();

    await pressButton('Add 2 items');

    await screen.findByText('2 items');
    expect(app.getSavedListing()?.menu).toHaveLength(2);
  });

  it('refuses more items than a menu holds', async () => {
    await pasteMenu(
      Array.from({ length: MAX_MENU_ITEM_COUNT + 1 }, (_, index) => `Bento ${500 + index}`).join(
        '\n',
      ),
    );

    expect(await screen.findByText('A menu holds up to 200 items.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 201 items' })).toBeDisabled();
  });
});
