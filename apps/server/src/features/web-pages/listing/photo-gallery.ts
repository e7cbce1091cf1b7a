import { CATEGORY_STYLES } from '@takeout/domain/listing/category';
import { html } from 'hono/html';
import type { Html } from '../layout/html';
import { renderIcon } from '../layout/icon';
import { LISTING_STRINGS } from './listing-strings';
import type { ListingView } from './listing-view';

/** A row that scrolls sideways, or a tinted band with the category glyph when there is no photo. */
export function renderPhotoGallery({ listing: { photos, category }, locale }: ListingView): Html {
  if (photos.length === 0) {
    return html`<div class="band">${renderIcon(CATEGORY_STYLES[category ?? 'other'].icon)}</div>`;
  }
  const slides = photos.map(({ url }, index) => {
    const label = LISTING_STRINGS[locale].formatPhotoLabel(index + 1, photos.length);
    return html`
      <a href="${url}">
        <img src="${url}" alt="${label}" loading="${index === 0 ? 'eager' : 'lazy'}" />
        ${photos.length > 1 && html`<span aria-hidden="true">${index + 1} / ${photos.length}</span>`}
      </a>
    `;
  });
  return html`<div class="gallery">${slides}</div>`;
}
