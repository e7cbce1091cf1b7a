import { priceYenSchema } from '../listing/menu-item';
import { createTextSchema } from './text-schemas';

export const MAX_TYPED_PRICE_LENGTH = 40;

/** The yen key of a Japanese keyboard types a backslash. */
const CURRENCY_PREFIX = /^(?:[¥\\]|jpy)\s*/;
const CURRENCY_SUFFIX = /\s*(?:円|えん|yen|jpy|¥)?(?:\.?[-ー−―]|也)?$/;
/** Yen has no fractions, so a period before exactly three digits is a thousands separator. */
const WHOLE_NUMBER = /^(?:\d+|[1-9]\d{0,2}(?:[,.、]\d{3})+)$/;
const FREE_OF_CHARGE = '無料';
const TAX_INCLUDED_LABEL =
  /[([【]?(?:税込み?(?:価格)?|内税|tax incl(?:uded|\.)?|incl\.? tax)[)\]】:]?/;
/** Two prices, as in "740円(税込800円)" and "800円(税抜740円)". The group is the tax-included one. */
const TAX_INCLUDED_SECOND =
  /^(?:税抜き?|本体(?:価格)?)?\s*[¥\\]?\d[\d,]*円?\s*\((税込\D{0,4}\d.*)\)$/;
const TAX_INCLUDED_FIRST = /^(.+)\((?:税抜|税別|本体)\D{0,4}\d[\d,円]*\)$/;

/**
 * Reads a tax-included price in whole yen. Returns null for anything that would need a guess, such
 * as a fraction, a range or a price before tax.
 */
export function parsePrice(text: string): number | null {
  const price = text.normalize('NFKC').toLowerCase().trim();
  if (price === FREE_OF_CHARGE) return 0;
  const pair = TAX_INCLUDED_SECOND.exec(price) ?? TAX_INCLUDED_FIRST.exec(price);
  const amount = (pair?.[1] ?? price)
    .replace(TAX_INCLUDED_LABEL, ' ')
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');
  return WHOLE_NUMBER.test(amount) ? Number(amount.replace(/\D/g, '')) : null;
}

/** Converts the text of a price field to `priceYen`. */
export const typedPriceSchema = createTextSchema(MAX_TYPED_PRICE_LENGTH)
  .transform(parsePrice)
  .pipe(priceYenSchema);
