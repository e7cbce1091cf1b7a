import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** From 0, inclusive, to 1, exclusive. */
  nextFloat(): number;
  /** From `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Equal seeds give equal sequences, so that seeded data and benchmarks are repeatable. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first values after a small seed are poorly mixed.
  generator.jump();
  return {
    nextFloat: () => uniformFloat64(generator),
    nextInteger: (min, max) => uniformInt(generator, min, max),
    pickItem: (items) => getCyclicItem(items, uniformInt(generator, 0, items.length - 1)),
  };
}

/** Wraps `index` around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

export function jitterPosition(
  origin: Coordinates,
  maxDegrees: number,
  random: Random,
): Coordinates {
  const jitter = (degrees: number): number =>
    Number((degrees + (random.nextFloat() * 2 - 1) * maxDegrees).toFixed(6));
  return { lat: jitter(origin.lat), lng: jitter(origin.lng) };
}
