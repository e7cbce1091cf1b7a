import type { Area, Name } from './areas';
import { romanize } from './romanize';

const SUFFIXES: Record<string, { kana: RegExp; english: string }> = {
  都: { kana: /と$/, english: 'Prefecture' },
  府: { kana: /ふ$/, english: 'Prefecture' },
  県: { kana: /けん$/, english: 'Prefecture' },
  市: { kana: /し$/, english: 'City' },
  区: { kana: /く$/, english: 'Ward' },
  町: { kana: /(まち|ちょう)$/, english: 'Town' },
  村: { kana: /(むら|そん)$/, english: 'Village' },
};

/** 北海道 has no suffix to remove. */
function splitSuffix({ kanji, kana }: Name): { stem: Name; romaji: string; english: string } {
  const suffix = SUFFIXES[kanji.slice(-1)];
  const stem = suffix
    ? { kanji: kanji.slice(0, -1), kana: kana.replace(suffix.kana, '') }
    : { kanji, kana };
  return {
    stem,
    romaji: romanize(stem.kana, stem.kanji),
    english: suffix?.english ?? 'Prefecture',
  };
}

/** Wards and prefectures keep their suffix: "Kita" alone says little, and "Osaka" means the city. */
export function getRomanizedName({ name }: Area): string {
  const { romaji, english } = splitSuffix(name);
  return /[区府県]$/.test(name.kanji) ? `${romaji} ${english}` : romaji;
}

/** The area and those that contain it, smallest first, as in "Chuo, Sapporo, Hokkaido". */
export function getRomanizedPath(area: Area): string {
  const { romaji } = splitSuffix(area.name);
  const parentPath = area.parent && getRomanizedPath(area.parent);
  if (!parentPath) return romaji;
  return parentPath === romaji ? romaji : `${romaji}, ${parentPath}`;
}

/** The name with and without its suffix and its district or city, in kanji, kana and romaji. */
export function getSpellings({ name, parent, district }: Area): string[] {
  const { stem, romaji, english } = splitSuffix(name);
  const qualifier = parent?.parent ? parent.name : district;
  const names = [name, stem];
  if (qualifier) {
    names.push({ kanji: qualifier.kanji + name.kanji, kana: qualifier.kana + name.kana });
  }
  const spellings = names.flatMap(({ kanji, kana }) => [kanji, kana, romanize(kana, kanji)]);
  // Tokyo's special wards call themselves cities in English.
  const isSpecialWard = english === 'Ward' && !qualifier;
  const englishNames = [english, ...(isSpecialWard ? ['City'] : [])].map(
    (suffix) => `${romaji} ${suffix}`,
  );
  return [...new Set([...spellings, ...englishNames])];
}
