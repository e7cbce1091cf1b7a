import { getCategoryLabel } from '@takeout/domain/labels/category-labels';
import { formatPrice } from '@takeout/domain/listing/menu-item';
import { html } from 'hono/html';
import type { Html } from '../layout/html';
import { SITE_STRINGS } from '../layout/site-strings';
import type { ListingView } from './listing-view';

const MAX_DESCRIPTION_LENGTH = 200;
const OPEN_GRAPH_LOCALES = { ja: 'ja_JP', en: 'en_GB' };

/** Leaves the status out, because chat apps keep a preview for days. */
function describeListing({ listing, locale }: ListingView): string {
  const { category, firstMenuItem, description } = listing;
  const parts = [
    category && getCategoryLabel(category, locale),
    firstMenuItem && `${firstMenuItem.name} ${formatPrice(firstMenuItem.priceYen)}`,
    description,
  ];
  const characters = Array.from(parts.filter(Boolean).join(' · ').replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_DESCRIPTION_LENGTH ? '…' : '';
  return characters.slice(0, MAX_DESCRIPTION_LENGTH).join('') + ellipsis;
}

/** The tags from which chat apps and search engines build their card. */
export function renderLinkPreview(view: ListingView, publicUrl: string): Html {
  const { listing, locale } = view;
  const pageUrl = `${publicUrl}/l/${listing.id}`;
  const description = describeListing(view);
  const [coverPhoto] = listing.photos;
  return html`
    <link rel="canonical" href="${pageUrl}" />
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${SITE_STRINGS[locale].productName}" />
    <meta property="og:locale" content="${OPEN_GRAPH_LOCALES[locale]}" />
    <meta property="og:url" content="${pageUrl}" />
    <meta property="og:title" content="${listing.name}" />
    <meta property="og:description" content="${description}" />
    ${coverPhoto && html`<meta property="og:image" content="${publicUrl}${coverPhoto.url}" />`}
    <meta name="twitter:card" content="${coverPhoto ? 'summary_large_image' : 'summary'}" />
  `;
}
