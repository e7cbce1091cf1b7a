import fc from 'fast-check';
import { parseListingLink } from '../../src/shell/deep-link';

const LISTING_ID = '5d0c2f0e-7a0b-4c3e-9a51-1f2e3d4c5b6a';

it('returns the id of any listing link', () => {
  fc.assert(
    fc.property(
      fc.uuid({ version: 4 }),
      fc.constantFrom('', '/', '?lang=ja', '#menu'),
      (id, suffix) => {
        expect(parseListingLink(`takeoutfinder://l/${id}${suffix}`)).toBe(id);
      },
    ),
  );
});

it.each([
  'takeoutfinder://',
  'takeoutfinder://l/',
  'takeoutfinder://l/not-an-id',
  `takeoutfinder://l/${LISTING_ID}/menu`,
  `takeoutfinder://expo-development-client/?url=l/${LISTING_ID}`,
  `other://l/${LISTING_ID}`,
])('returns null for %s', (url) => {
  expect(parseListingLink(url)).toBeNull();
});
