import { toHiragana, toRomaji } from 'wanakana';

/** Kanji whose reading starts with a vowel that does not lengthen the one before: 丸の内, 広尾. */
const VOWEL_READINGS = {
  内: 'うち',
  上: 'うえ',
  浦: 'うら',
  海: 'うみ',
  魚: 'うお',
  梅: 'うめ',
  岡: 'おか',
  丘: 'おか',
  落: 'おち',
  尾: 'お',
  温泉: 'おんせん',
};

/** Hepburn as on station signs, without macrons. `name` is the written form of `reading`. */
export function romanize(reading: string, name: string): string {
  const separatedReading = Object.entries(VOWEL_READINGS)
    .filter(([kanji]) => name.indexOf(kanji) > 0)
    .reduce(
      (text, [, kana]) => text.replace(new RegExp(`(?<=.)${kana}(?!.*${kana})`), `|${kana}`),
      toHiragana(reading, { passRomaji: true }),
    );
  return toRomaji(separatedReading)
    .replace(/o[ou]/g, 'o')
    .replaceAll('uu', 'u')
    .replace(/[|']/g, '')
    .replace(/\b(?!(?<=-)(?:mae|ekimae|dori)$)[a-z]/g, (initial) => initial.toUpperCase());
}
