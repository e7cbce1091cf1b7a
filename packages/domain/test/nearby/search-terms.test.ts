import fc from 'fast-check';
import { expect, it } from 'vitest';
import { matchSearchText } from '../../src/nearby/nearby-rules';
import { getSearchableText, listIndexTerms, listQueryTerms } from '../../src/nearby/search-terms';
import { normalizeSearchText } from '../../src/text/search-text';

const textArbitrary = fc.string({
  unit: fc.constantFrom('カ', 'か', 'ｶ', '𠮷', 'A', 'a', ' '),
  maxLength: 5,
});

it('indexes the characters and adjacent pairs of each name', () => {
  const text = getSearchableText({ name: '𠮷丼', menu: [{ name: '丼', priceYen: 500 }] });

  expect(listIndexTerms(text)).toEqual(['𠮷', '丼', '𠮷丼']);
});

it('finds through the index exactly what matchSearchText finds', () => {
  fc.assert(
    fc.property(textArbitrary, fc.array(textArbitrary), textArbitrary, (name, dishNames, q) => {
      const listing = {
        name,
        menu: dishNames.map((dishName) => ({ name: dishName, priceYen: 1 })),
      };
      const text = getSearchableText(listing);
      const query = normalizeSearchText(q);

      const isFound =
        listQueryTerms(query).every((term) => listIndexTerms(text).includes(term)) &&
        text.includes(query);

      expect(isFound).toBe(matchSearchText(listing, q) !== null);
    }),
    { numRuns: 500 },
  );
});
