import { createHash } from 'node:crypto';

/** A version 8 UUID derived from `key`, so that a listing keeps its link when it is seeded again. */
export function createSeedId(key: string): string {
  const hex = createHash('sha256').update(key).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
