import type { Listing } from '@takeout/domain/listing/listing';
import { load } from 'cheerio';
import type { InjectOptions } from 'fastify';
import { setUpListings } from '../support/set-up-listings';
import type { TestClient } from '../support/test-client';

/** Requests a page and parses it as a browser would. */
export async function openPage(client: TestClient, request: InjectOptions) {
  const response = await client.sendRequest(request);
  const select = load(response.body);
  return {
    response,
    select,
    /** The text of `selector`, with whitespace collapsed as it is displayed. */
    getText: (selector = 'main') => select(selector).text().replace(/\s+/g, ' ').trim(),
    getLinkUrl: (text: string) => select(`a:contains("${text}")`).attr('href'),
    getPreviewTag: (name: string) => select(`meta[property="og:${name}"]`).attr('content'),
  };
}

export async function openListingPage(listing: Listing, lang = 'en') {
  const { guest } = await setUpListings(listing);
  return openPage(guest, { url: `/l/${listing.id}`, query: { lang } });
}
