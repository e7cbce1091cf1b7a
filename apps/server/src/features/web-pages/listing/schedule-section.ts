import {
  formatDate,
  formatMonth,
  formatTimeRange,
  getDayOfMonth,
  getWeekdayLabel,
} from '@takeout/domain/labels/date-labels';
import { hasStopEnded, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { getDayOfWeek, getJapanDate } from '@takeout/domain/time/japan-time';
import { html } from 'hono/html';
import type { Html } from '../layout/html';
import { renderIcon } from '../layout/icon';
import { getDirectionsUrl } from './links';
import { LISTING_STRINGS } from './listing-strings';
import type { ListingView } from './listing-view';

const EXPANDED_STOP_COUNT = 5;

/** Names the month only when it is not the current one. */
function renderDateTile(date: string, { now, locale }: ListingView): Html {
  const today = getJapanDate(now);
  const isToday = date === today;
  const day = isToday ? LISTING_STRINGS[locale].today : getWeekdayLabel(getDayOfWeek(date), locale);
  const isThisMonth = date.slice(0, 7) === today.slice(0, 7);
  return html`
    <time class="${isToday && 'today'}" datetime="${date}" title="${formatDate(date, locale)}">
      ${day}<strong>${getDayOfMonth(date)}</strong>${!isThisMonth && formatMonth(date, locale)}
    </time>
  `;
}

function renderStop(stop: ScheduleStop, view: ListingView): Html {
  const strings = LISTING_STRINGS[view.locale];
  const { date, start, end, placeName, isCancelled } = stop;
  const details = isCancelled
    ? html`<div>
        <s>${placeName}</s>
        <p class="meta"><strong class="error">${strings.cancelled}</strong></p>
      </div>`
    : html`
        <div>
          <strong>${placeName}</strong>
          <p class="meta">${formatTimeRange(start, end, view.locale)}</p>
        </div>
        <a href="${getDirectionsUrl(stop)}" aria-label="${strings.formatDirectionsTo(placeName)}"
          >${renderIcon('directions')}</a
        >
      `;
  return html`<li>${renderDateTile(date, view)}${details}</li>`;
}

function renderStops(stops: ScheduleStop[], view: ListingView): Html {
  return html`<ul class="rows stops">
    ${stops.map((stop) => renderStop(stop, view))}
  </ul>`;
}

/** When and where to find a truck. */
export function renderScheduleSection(view: ListingView): Html {
  const strings = LISTING_STRINGS[view.locale];
  const stops = view.listing.stops.filter((stop) => !hasStopEnded(stop, view.now));
  const laterStops = stops.slice(EXPANDED_STOP_COUNT);
  const stopList =
    stops.length > 0
      ? renderStops(stops.slice(0, EXPANDED_STOP_COUNT), view)
      : html`<p class="meta">${strings.noStops}</p>`;
  const laterStopList =
    laterStops.length > 0 &&
    html`<details>
      <summary>${strings.formatShowMore(laterStops.length)}</summary>
      ${renderStops(laterStops, view)}
    </details>`;
  return html`
    <section class="visit">
      <h2>${strings.schedule}</h2>
      ${stopList} ${laterStopList}
    </section>
  `;
}
