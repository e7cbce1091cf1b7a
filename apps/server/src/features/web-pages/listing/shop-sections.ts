import { groupClosures } from '@takeout/domain/hours/closures';
import { hasListedHours } from '@takeout/domain/hours/weekly-hours';
import { formatDateRange } from '@takeout/domain/labels/date-labels';
import { listHoursRows, type HoursRow } from '@takeout/domain/labels/hours-labels';
import { STATUS_PHRASES } from '@takeout/domain/labels/status-phrases';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import { html } from 'hono/html';
import type { Html } from '../layout/html';
import { renderIcon } from '../layout/icon';
import { LISTING_STRINGS } from './listing-strings';
import type { ListingView } from './listing-view';

function renderHoursRow({ label, times, isToday }: HoursRow): Html {
  return html`
    <div class="${isToday && 'today'}">
      <dt>${label}</dt>
      <dd>${times.map((time) => html`<div>${time}</div>`)}</dd>
    </div>
  `;
}

function renderHours({ listing, now, locale }: ListingView): Html {
  if (!hasListedHours(listing.hours)) {
    return html`<p class="meta">${STATUS_PHRASES[locale].hoursNotListed}</p>`;
  }
  const rows = listHoursRows(listing, getJapanDate(now), locale);
  return html`<dl class="hours">${rows.map(renderHoursRow)}</dl>`;
}

function renderClosures({ listing, now, locale }: ListingView): Html[] {
  const closures = listing.closures.filter((date) => date >= getJapanDate(now));
  return groupClosures(closures).map(({ date, endDate }) => {
    const text = LISTING_STRINGS[locale].formatClosure(formatDateRange(date, endDate, locale));
    return html`<p class="icon-line closure">${renderIcon('event_busy')}${text}</p>`;
  });
}

function renderLocation({ listing: { address, phone }, locale }: ListingView): Html {
  return html`
    <h2>${LISTING_STRINGS[locale].location}</h2>
    <p class="icon-line">${renderIcon('location_on')}${address}</p>
    ${phone && html`<p class="icon-line">${renderIcon('call')}${phone}</p>`}
  `;
}

/** When and where to visit a shop. */
export function renderShopSections(view: ListingView): Html {
  return html`
    <section class="visit">
      <h2>${LISTING_STRINGS[view.locale].hours}</h2>
      ${renderHours(view)} ${renderClosures(view)} ${view.listing.address && renderLocation(view)}
    </section>
  `;
}
