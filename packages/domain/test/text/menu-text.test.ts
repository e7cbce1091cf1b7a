import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseMenuText } from '../../src/text/menu-text';
import { typedPriceArbitrary } from './price-arbitraries';

const parseItems = (menuText: string) => parseMenuText(menuText).map((line) => line.item);

describe('parseMenuText', () => {
  it.each([
    ['のり弁 ４５０円', 'のり弁', 450],
    ['2色丼　￥600', '2色丼', 600],
    ['・唐揚げ(5個)…\\500', '唐揚げ(5個)', 500],
    ['Green curry\t900', 'Green curry', 900],
    ['カレー800', 'カレー', 800],
    ['特上うな重・・・3,200円（税込）', '特上うな重', 3200],
    ['1. Lunch set 2 - ¥1,200', 'Lunch set 2', 1200],
    ['①牛丼：税込500円', '牛丼', 500],
    ['1.5倍盛り 740円（税込800円）', '1.5倍盛り', 800],
    ['Cola 500 ml 200', 'Cola 500 ml', 200],
    ['Latte,480', 'Latte', 480],
    ['ランチ2 740円(税込800円)', 'ランチ2', 800],
    ['ライス 無料', 'ライス', 0],
  ])('reads %j as %j at %i yen', (line, name, priceYen) => {
    expect(parseItems(line)).toEqual([{ name, priceYen, note: null }]);
  });

  it('reads a third spreadsheet column as the note', () => {
    expect(parseItems('のり弁\t450\t数量限定')).toEqual([
      { name: 'のり弁', priceYen: 450, note: '数量限定' },
    ]);
  });

  it('joins a price on its own line to the name above it', () => {
    expect(parseItems('のり弁\n¥450')).toEqual([{ name: 'のり弁', priceYen: 450, note: null }]);
  });

  it('skips blank lines with any line ending', () => {
    const items = parseItems('\uFEFFのり弁 450\r\n\r\n　\t\n鮭弁 550\r');

    expect(items.map((item) => item?.name)).toEqual(['のり弁', '鮭弁']);
  });

  it.each([
    ...['【お弁当】', '刺身 時価', '1,200円', 'Set 2', 'Tea 12.5', 'Tea 12.50', 'Gluten-free'],
    ...['カレー 800円＋税', 'カレー 税抜800円', 'カレー（税別）800円', 'カレー 800円～'],
    ...['カレー 800～1000円', 'カレー 800-1000円', '並 500円 大 600円', 'カレー 500/600円'],
    ...['並 500 大 600', 'Latte 480 520'],
    ...['大盛り +100円', 'おせち 100,001円', `${'あ'.repeat(61)} 500円`],
  ])('flags %j and keeps its text', (text) => {
    expect(parseMenuText(text)).toEqual([{ text, item: null }]);
  });

  it('reads any name, separator and price notation', () => {
    const lineArbitrary = fc.record({
      marker: fc.constantFrom('', '・', '- ', '● ', '12) '),
      name: fc.constantFrom('カレー', '2色丼', '唐揚げ(5個)', 'Set 2', 'ｶﾂ丼', '𠮷野 100% beef'),
      separator: fc.constantFrom(' ', '　', '\t', '…', '： ', ' - ', '....'),
      price: typedPriceArbitrary,
    });

    fc.assert(
      fc.property(lineArbitrary, ({ marker, name, separator, price }) => {
        expect(parseItems(marker + name + separator + price.text)).toEqual([
          { name, priceYen: price.priceYen, note: null },
        ]);
      }),
    );
  });

  it('drops no text', () => {
    const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\n', '\t', '800円'));
    const removeSpaces = (text: string) => text.replace(/\s/g, '');

    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const menuText = fragments.join('');
        const lineTexts = parseMenuText(menuText).map((line) => line.text);
        expect(removeSpaces(lineTexts.join(''))).toBe(removeSpaces(menuText));
      }),
    );
  });
});
