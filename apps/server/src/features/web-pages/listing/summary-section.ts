import { getCategoryLabel, getListingTypeLabel } from '@takeout/domain/labels/category-labels';
import { getStatusLabel } from '@takeout/domain/labels/status-labels';
import { CATEGORY_STYLES } from '@takeout/domain/listing/category';
import { getListingPosition } from '@takeout/domain/listing/listing-position';
import { getOpenStatus } from '@takeout/domain/status/open-status';
import { findCurrentStop } from '@takeout/domain/stops/current-stop';
import { getJapanTime } from '@takeout/domain/time/japan-time';
import { html } from 'hono/html';
import type { Html } from '../layout/html';
import { renderIcon } from '../layout/icon';
import { getDeepLink, getDirectionsUrl } from './links';
import { LISTING_STRINGS } from './listing-strings';
import type { ListingView } from './listing-view';

function renderKind({ listing: { category, type }, locale }: ListingView): Html {
  return html`
    <p class="kind">
      ${renderIcon(CATEGORY_STYLES[category ?? 'other'].icon)}
      ${getCategoryLabel(category ?? 'other', locale)}
      <span class="badge">
        ${renderIcon(type === 'truck' ? 'local_shipping' : 'storefront')}
        ${getListingTypeLabel(type, locale)}
      </span>
    </p>
  `;
}

/** The page does not refresh itself, so it states the time of the status. */
function renderStatus({ listing, now, locale }: ListingView): Html {
  const { tone, word, fullDetail } = getStatusLabel(getOpenStatus(listing, now), now, locale);
  const currentStop = listing.type === 'truck' ? findCurrentStop(listing.stops, now) : undefined;
  const details = [fullDetail, currentStop?.placeName].filter(Boolean).map((text) => ` · ${text}`);
  return html`
    <p class="status"><strong class="${tone}">${word}</strong>${details}</p>
    <p class="meta">${LISTING_STRINGS[locale].formatStatusTime(getJapanTime(now))}</p>
  `;
}

function renderActions({ listing, now, locale }: ListingView): Html {
  const strings = LISTING_STRINGS[locale];
  const position = getListingPosition(listing, now);
  const directionsButton =
    position &&
    html`<a class="button primary" href="${getDirectionsUrl(position)}"
      >${renderIcon('directions')}${strings.directions}</a
    >`;
  const callButton =
    listing.phone &&
    html`<a class="button" href="tel:${listing.phone}">${renderIcon('call')}${strings.call}</a>`;
  return html`
    <div class="actions">
      ${directionsButton} ${callButton}
      <a class="button app-link" href="${getDeepLink(listing.id)}">${strings.openInApp}</a>
    </div>
  `;
}

function renderEcoBox({ listing, locale }: ListingView): Html {
  const strings = LISTING_STRINGS[locale];
  return html`
    <div class="eco-box">
      ${renderIcon('eco')}
      <div>
        <h2>${strings.ecoBox}</h2>
        <p class="perk">${listing.ecoPerk}</p>
        <p class="meta">${strings.ecoBoxHint}</p>
      </div>
    </div>
  `;
}

export function renderSummarySection(view: ListingView): Html {
  const { name, description, ecoBox } = view.listing;
  return html`
    <section class="summary">
      <h1>${name}</h1>
      ${renderKind(view)} ${renderStatus(view)} ${renderActions(view)}
      ${ecoBox && renderEcoBox(view)}
      ${description && html`<p class="description">${description}</p>`}
    </section>
  `;
}
