/**
 * Orders by code point, which is the same on every platform. The `<` operator compares UTF-16 units
 * and so would put 𠮷 (U+20BB7) before ｱ (U+FF71).
 */
export function compareCodePoints(left: string, right: string): number {
  const sharedLength = Math.min(left.length, right.length);
  for (let index = 0; index < sharedLength; index++) {
    const difference = (left.codePointAt(index) ?? 0) - (right.codePointAt(index) ?? 0);
    if (difference !== 0) return difference;
  }
  return left.length - right.length;
}
