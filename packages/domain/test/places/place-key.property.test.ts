import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toKanjiNumeral } from '../../src/places/kanji-numeral';
import { toAddressKey, toNameKey, toPlaceKey } from '../../src/places/place-key';

function createTextArbitrary(units: Iterable<string>) {
  return fc.string({ unit: fc.constantFrom(...units), minLength: 1 });
}

function shiftCharacters(text: string, pattern: RegExp, offset: number) {
  return text.replace(pattern, (character) =>
    String.fromCharCode(character.charCodeAt(0) + offset),
  );
}

const toFullWidth = (text: string) => shiftCharacters(text, /[!-~]/g, 0xfee0);
const toKatakana = (text: string) => shiftCharacters(text, /[ぁ-ゖ]/g, 0x60);

const townName = createTextArbitrary('大手前渋谷本町東西山川');
const addressText = createTextArbitrary('渋谷市区町丁目番号しぶやがのけつづ0123-abhimnostu ');
const number = fc.integer({ min: 1, max: 99 });

/** A syllable in Hepburn with macrons, and as typed on a Japanese keyboard. */
const syllable = fc.constantFrom(
  ['shi', 'si'],
  ['chi', 'ti'],
  ['tsu', 'tu'],
  ['kafu', 'kahu'],
  ['ji', 'zi'],
  ['kyō', 'kyou'],
  ['tō', 'too'],
  ['chū', 'tyuu'],
  ['shō', 'syou'],
  ['namba', 'nanba'],
);

it('ignores the width of letters and digits', () => {
  fc.assert(
    fc.property(addressText, (text) => {
      expect(toAddressKey(toFullWidth(text))).toBe(toAddressKey(text));
    }),
  );
});

it('ignores case and kana script', () => {
  fc.assert(
    fc.property(addressText, (text) => {
      expect(toAddressKey(toKatakana(text.toUpperCase()))).toBe(toAddressKey(text));
    }),
  );
});

it('ignores the romanisation system', () => {
  fc.assert(
    fc.property(fc.array(syllable), (syllables) => {
      const hepburn = syllables.map(([spelling]) => spelling).join('');
      const typed = syllables.map(([, spelling]) => spelling).join('');
      expect(toPlaceKey(typed)).toBe(toPlaceKey(hepburn));
    }),
  );
});

it('starts an address with the key of its chome, and of no other chome', () => {
  const separator = fc.constantFrom('-', '－', 'ー', '‐', '丁目', '丁目 ', 'の');
  fc.assert(
    fc.property(townName, number, separator, number, (town, chome, between, block) => {
      const key = toAddressKey(`${town}${chome}${between}${block}`);
      const matchingChomes = Array.from({ length: 99 }, (_, index) => index + 1).filter((other) =>
        key.startsWith(toAddressKey(`${town}${toKanjiNumeral(other)}丁目`)),
      );
      expect(matchingChomes).toEqual([chome]);
    }),
  );
});

it('keeps the key of a partly typed business name a prefix of the whole key', () => {
  fc.assert(
    fc.property(addressText, fc.nat(), (name, length) => {
      expect(toNameKey(name).startsWith(toNameKey(name.slice(0, length % name.length)))).toBe(true);
    }),
  );
});

it('leaves no whitespace in the key of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(toAddressKey(text)).not.toMatch(/\s/);
    }),
  );
});
