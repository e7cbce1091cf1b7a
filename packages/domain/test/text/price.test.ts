import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatPrice, MAX_PRICE_YEN } from '../../src/listing/menu-item';
import { parsePrice, typedPriceSchema } from '../../src/text/price';
import { typedPriceArbitrary } from './price-arbitraries';

const getErrorCode = (text: string) => typedPriceSchema.safeParse(text).error?.issues[0]?.message;

describe('typedPriceSchema', () => {
  it.each([
    ...['800', '800円', '￥800', '¥800-', '\\800', '８００円', '税込800円', '800円（税込）'],
    ...[' 800 円 ', '＼８００', '¥800ー', '¥800.-', '800 yen', 'JPY 800', '800えん', '800円税込み'],
    ...['【税込】800円', '税込価格：800円', '¥800 (tax included)'],
  ])('reads %j as 800', (text) => {
    expect(typedPriceSchema.parse(text)).toBe(800);
  });

  it.each(['1,200', '１，２００円', '1.200円', '1、200円'])('reads %j as 1200', (text) => {
    expect(typedPriceSchema.parse(text)).toBe(1200);
  });

  it.each(['740円（税込800円）', '税抜740円 (税込 ¥800)', '800円（税抜740円）'])(
    'takes the tax-included price of the pair %j',
    (text) => {
      expect(typedPriceSchema.parse(text)).toBe(800);
    },
  );

  it.each(['0', '無料'])('reads %j as 0', (text) => {
    expect(typedPriceSchema.parse(text)).toBe(0);
  });

  it.each([
    ...['', '　', '12.5', '800円＋税', '税抜800円', '800円～', '800円〜', '800円（税別）'],
    ...['800-900', '-800', '1,20', '0.800', '8e2', '$8', '時価', '800 900', '8税込00'],
  ])('asks for a tax-included whole price instead of %j', (text) => {
    expect(getErrorCode(text)).toBe('invalid_price');
  });

  it('refuses a price above the maximum', () => {
    expect(getErrorCode(String(MAX_PRICE_YEN + 1))).toBe('out_of_range');
  });
});

describe('parsePrice', () => {
  it('reads back every formatted price', () => {
    fc.assert(
      fc.property(fc.nat(MAX_PRICE_YEN), (priceYen) => {
        expect(parsePrice(formatPrice(priceYen))).toBe(priceYen);
      }),
    );
  });

  it('ignores width, grouping, currency marks and tax-included labels', () => {
    fc.assert(
      fc.property(typedPriceArbitrary, ({ text, priceYen }) => {
        expect(parsePrice(text)).toBe(priceYen);
      }),
    );
  });
});
