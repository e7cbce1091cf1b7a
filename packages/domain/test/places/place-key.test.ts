import { describe, expect, it } from 'vitest';
import { toKanjiNumeral } from '../../src/places/kanji-numeral';
import { toAddressKey, toNameKey, toPlaceKey } from '../../src/places/place-key';

describe('toKanjiNumeral', () => {
  it.each([
    [1, '一'],
    [10, '十'],
    [13, '十三'],
    [20, '二十'],
    [99, '九十九'],
  ])('writes %i as %s', (value, expected) => {
    expect(toKanjiNumeral(value)).toBe(expected);
  });
});

describe('toNameKey', () => {
  it.each([
    ['Café de Lune', 'CAFE DE LUNE'],
    ['セブン－イレブン', 'ｾﾌﾞﾝｲﾚﾌﾞﾝ'],
    ['クック・チャム', 'くっくちゃむ'],
    ['𠮷田屋', '吉田屋'],
  ])('gives %s and %s one key', (left, right) => {
    expect(toNameKey(left)).toBe(toNameKey(right));
  });

  it('keeps voiced kana apart from unvoiced ones', () => {
    expect(toNameKey('パン')).not.toBe(toNameKey('ハン'));
  });
});

describe('toPlaceKey', () => {
  it.each([
    ['しぶや', 'ｼﾌﾞﾔ'],
    ['Tōkyō', 'toukyou'],
    ['Ohtemachi', 'Ootemachi'],
    ['Shimbashi', 'sinbasi'],
    ['Gumma', 'Gunma'],
    ["Shin'ōsaka", 'Shin-Osaka'],
    ['Fuchū', 'hutyuu'],
    ['市ヶ谷', '市ケ谷'],
    ['霞が関', '霞ヶ関'],
    ['四ツ谷', '四谷'],
    ['麹町', '麴町'],
    ['葛\u{E0100}飾', '葛飾'],
    ['北5条西２丁目', '北五条西二丁目'],
    ['三国ヶ丘町1丁', '三国ケ丘町一丁目'],
    ['大字田畑字山崎', '田畑山崎'],
  ])('gives %s and %s one key', (left, right) => {
    expect(toPlaceKey(left)).toBe(toPlaceKey(right));
  });

  it.each([
    ['四', '四条'],
    ['八丁', '八丁堀'],
    ['自由が', '自由が丘'],
    ['青山一', '青山一丁目'],
    ['shib', 'Shibuya'],
  ])('keeps %s a prefix of %s', (typedText, name) => {
    expect(toPlaceKey(name).startsWith(toPlaceKey(typedText))).toBe(true);
  });
});

describe('toAddressKey', () => {
  it.each([
    '大手前2-1-22',
    '大手前２－１－２２',
    '大手前2丁目1番22号',
    '大手前 2ー1ー22',
    '大手前2の1の22',
  ])('reads %s as block 1, house 22 of the second chome', (address) => {
    expect(toAddressKey(address)).toBe(toAddressKey('大手前二丁目1-22'));
  });

  it.each(['大手前205号室', '大手前2号室', '大手前2階', '大手前205'])(
    'reads no chome in %s',
    (address) => {
      expect(toAddressKey(address)).not.toContain('丁');
    },
  );

  it('does not join two numbers that a space separates', () => {
    expect(toAddressKey('大手前2 3号室')).toBe(toAddressKey('大手前二丁目3号室'));
  });
});
