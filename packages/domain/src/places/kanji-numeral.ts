const DIGITS = ['', '一', '二', '三', '四', '五', '六', '七', '八', '九'];

/** Writes an integer from 1 to 99 as place names do: 20 is 二十 and 13 is 十三. */
export function toKanjiNumeral(value: number): string {
  const tens = Math.floor(value / 10);
  return [tens > 1 ? DIGITS[tens] : '', tens > 0 ? '十' : '', DIGITS[value % 10]].join('');
}
