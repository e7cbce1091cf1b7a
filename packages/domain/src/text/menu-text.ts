import { menuItemInputSchema, type MenuItem } from '../listing/menu-item';
import { MAX_TYPED_PRICE_LENGTH, parsePrice } from './price';

export const MAX_MENU_TEXT_LENGTH = 20_000;

export type MenuTextItem = Pick<MenuItem, 'name' | 'priceYen' | 'note'>;

export interface MenuTextLine {
  text: string;
  /** Null when `text` is unreadable, or breaks a rule of menu items. */
  item: MenuTextItem | null;
}

const LINE_BREAK = /[\n\r\u2028\u2029]/;
const LIST_MARKER = /^(?:[・･•●○◎■□◆◇▶★☆*＊\-－\s]+|[①-⑳]|[\d０-９]{1,3}[.．)）](?![\d０-９]))/;
/** Excludes the long vowel mark "ー", which ends names such as "カレー". */
const SEPARATOR = /[\s.．…‥⋯・･:：,，、/／|｜=＝\-－–—―─→]/;
/** Ends the text before a number that is a fraction, a range, a surcharge or a price before tax. */
const PRICE_QUALIFIER = /(?:\d[.,、/-]?|[+~〜]\s*|(?:税抜き?|税別|本体(?:価格)?)[\s:)]*)$/;
/** A number with a currency mark, or with three digits and no unit, as in "並 500 大 600". */
const PRICE_IN_NAME = /[¥\\]\s*\d|\d\s*円|\d{3}(?:$|[\s/](?!m?[lg]\b))/;
/** A final single digit is more often part of the name, as in "Set 2". */
const SINGLE_DIGIT = /^[1-9１-９]$/;

/** Prefers the longest price, so that "1,200" is not read as "200". */
function findPriceIndex(text: string): number | undefined {
  const firstIndex = Math.max(1, text.length - MAX_TYPED_PRICE_LENGTH);
  for (let index = firstIndex; index < text.length; index++) {
    if (/\S/.test(text.charAt(index)) && parsePrice(text.slice(index)) !== null) return index;
  }
  return undefined;
}

function trimSeparators(text: string): string {
  let endIndex = text.length;
  while (SEPARATOR.test(text.charAt(endIndex - 1))) endIndex--;
  return text.slice(0, endIndex);
}

/** Returns the name and the price, or nothing unless `text` ends with its only price. */
function splitNameAndPrice(text: string): string[] {
  const priceIndex = findPriceIndex(text);
  if (priceIndex === undefined) return [];
  const name = text.slice(0, priceIndex);
  const price = text.slice(priceIndex);
  const trimmedName = trimSeparators(name);
  const isAmbiguous =
    PRICE_QUALIFIER.test(name.normalize('NFKC')) ||
    PRICE_IN_NAME.test(trimmedName.normalize('NFKC')) ||
    SINGLE_DIGIT.test(price);
  return isAmbiguous ? [] : [trimmedName, price];
}

/** Tabs separate a spreadsheet's columns: name, price and an optional note. */
function parseMenuLine(line: string): MenuTextItem | null {
  const text = line.replace(LIST_MARKER, '');
  const cells = text.split(/\t+/);
  const [name, price = '', ...noteCells] = cells.length > 1 ? cells : splitNameAndPrice(text);
  const item = { name, priceYen: parsePrice(price), note: noteCells.join(' ') };
  return menuItemInputSchema.safeParse(item).data ?? null;
}

/** Returns every line that is not blank. A price alone on a line joins the name above it. */
export function parseMenuText(menuText: string): MenuTextLine[] {
  const lines: MenuTextLine[] = [];
  for (const text of menuText.split(LINE_BREAK).map((line) => line.trim())) {
    if (text === '') continue;
    const previousLine = lines.at(-1);
    const isPriceOnly = parsePrice(text) !== null;
    if (isPriceOnly && previousLine?.item === null && parsePrice(previousLine.text) === null) {
      previousLine.text += ` ${text}`;
      previousLine.item = parseMenuLine(previousLine.text);
    } else {
      lines.push({ text, item: isPriceOnly ? null : parseMenuLine(text) });
    }
  }
  return lines;
}
