import fc from 'fast-check';
import { formatPrice, MAX_PRICE_YEN } from '../../src/listing/menu-item';

const FULL_WIDTH_OFFSET = 0xfee0;

function toFullWidth(text: string) {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

/** A price, with one of the ways in which people write it. */
export const typedPriceArbitrary = fc
  .record({
    priceYen: fc.integer({ min: 10, max: MAX_PRICE_YEN }),
    template: fc.constantFrom('#', '#円', '¥#', '\\#', '¥#-', '税込#円', '#円(税込)', '# yen'),
    isGrouped: fc.boolean(),
    isFullWidth: fc.boolean(),
  })
  .map(({ priceYen, template, isGrouped, isFullWidth }) => {
    const text = template.replace('#', isGrouped ? formatPrice(priceYen).slice(1) : `${priceYen}`);
    return { priceYen, text: isFullWidth ? toFullWidth(text) : text };
  });
