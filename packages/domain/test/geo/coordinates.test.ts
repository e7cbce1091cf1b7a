import { describe, expect, it } from 'vitest';
import { isInJapan } from '../../src/geo/coordinates';

describe('isInJapan', () => {
  it.each([
    ['Wakkanai', 45.415, 141.673],
    ['Nemuro', 43.33, 145.583],
    ['Hegurajima', 37.851, 136.919],
    ['Choshi', 35.735, 140.827],
    ['Oki', 36.209, 133.322],
    ['Tsushima', 34.653, 129.469],
    ['Goto', 32.696, 128.841],
    ['Chichijima', 27.094, 142.192],
    ['Minamidaito', 25.829, 131.232],
    ['Yonaguni', 24.468, 123.004],
  ])('includes %s', (_name, lat, lng) => {
    expect(isInJapan({ lat, lng })).toBe(true);
  });

  it.each([
    ['Seoul', 37.566, 126.978],
    ['Busan', 35.18, 129.075],
    ['Taipei', 25.033, 121.565],
    ['Vladivostok', 43.115, 131.886],
    ['Shibuya with lat and lng swapped', 139.7016, 35.658],
  ])('excludes %s', (_name, lat, lng) => {
    expect(isInJapan({ lat, lng })).toBe(false);
  });
});
