import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compareCodePoints } from '../../src/text/compare-text';

it('orders text as its UTF-8 bytes do', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'B', 'あ', 'ｱ', '𠮷', '𠮟'),
    maxLength: 3,
  });

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (left, right) => {
      expect(Math.sign(compareCodePoints(left, right))).toBe(
        Buffer.compare(Buffer.from(left), Buffer.from(right)),
      );
    }),
  );
});
