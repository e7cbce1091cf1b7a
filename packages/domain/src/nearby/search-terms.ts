import type { MenuItemPreview } from '../listing/listing';
import { normalizeSearchText } from '../text/search-text';

/** Normalisation removes white space, so no query matches across two names. */
const NAME_SEPARATOR = ' ';

/** Contains a normalised query exactly when `matchSearchText` matches it. */
export function getSearchableText(listing: { name: string; menu: MenuItemPreview[] }): string {
  return [listing, ...listing.menu]
    .map(({ name }) => normalizeSearchText(name))
    .join(NAME_SEPARATOR);
}

function listBigrams(characters: string[]): string[] {
  return characters.slice(1).map((character, index) => characters[index] + character);
}

/** Every character and every pair of adjacent characters: Japanese has no spaces to split at. */
export function listIndexTerms(searchableText: string): string[] {
  const terms = searchableText.split(NAME_SEPARATOR).flatMap((name) => {
    const characters = Array.from(name);
    return [...characters, ...listBigrams(characters)];
  });
  return [...new Set(terms)];
}

/** The index terms that any text containing `normalizedQuery` has. */
export function listQueryTerms(normalizedQuery: string): string[] {
  const characters = Array.from(normalizedQuery);
  return characters.length === 1 ? characters : [...new Set(listBigrams(characters))];
}
