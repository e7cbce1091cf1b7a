import { CATEGORY_STYLES } from '@takeout/domain/listing/category';
import { html } from 'hono/html';
import { renderStyles, type Page } from '../layout/page';
import { renderLinkPreview } from './link-preview';
import { LISTING_STYLES } from './listing-styles';
import type { ListingView } from './listing-view';
import { renderMenuSection } from './menu-section';
import { renderPhotoGallery } from './photo-gallery';
import { renderScheduleSection } from './schedule-section';
import { renderShopSections } from './shop-sections';
import { renderSummarySection } from './summary-section';

export function buildListingPage(view: ListingView, publicUrl: string): Page {
  const { listing, locale } = view;
  const categoryColor = CATEGORY_STYLES[listing.category ?? 'other'].color;
  // Where a truck will be matters more than what it sells.
  const sections =
    listing.type === 'truck'
      ? [renderScheduleSection(view), renderMenuSection(view)]
      : [renderMenuSection(view), renderShopSections(view)];
  return {
    locale,
    title: listing.name,
    head: html`${renderLinkPreview(view, publicUrl)} ${renderStyles(LISTING_STYLES)}`,
    content: html`
      <article class="listing" style="--category: ${categoryColor}">
        ${renderPhotoGallery(view)} ${renderSummarySection(view)} ${sections}
      </article>
    `,
  };
}
