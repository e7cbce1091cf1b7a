import type { Locale } from '../account/user';
import type { OpenStatus } from '../status/status-types';
import type { ScheduleStop } from '../stops/schedule-stop';
import { getJapanClosingTime, getJapanDate, getJapanTime } from '../time/japan-time';
import { formatUpcomingTime } from './date-labels';
import { STATUS_PHRASES } from './status-phrases';

export type StatusTone = 'open' | 'warning' | 'error' | 'neutral';

export interface StatusLabel {
  tone: StatusTone;
  /** The part that is coloured by `tone`. */
  word: string;
  /** Short enough for a row. */
  detail: string | null;
  /** `detail` plus the reopening time or the next stop, for a listing's own page. */
  fullDetail: string | null;
}

function createLabel(
  tone: StatusTone,
  word: string,
  detail: string | null,
  fullDetail = detail,
): StatusLabel {
  return { tone, word, detail, fullDetail };
}

function formatOpening(opensAt: Date | null, now: Date, locale: Locale): string | null {
  if (!opensAt) return null;
  const opening = { date: getJapanDate(opensAt), time: getJapanTime(opensAt) };
  return STATUS_PHRASES[locale].formatOpening(formatUpcomingTime(opening, now, locale));
}

function formatReopening(reopensAt: Date | null, locale: Locale): string | null {
  return reopensAt && STATUS_PHRASES[locale].formatReopening(getJapanTime(reopensAt));
}

function formatNextStop(stop: ScheduleStop | null, now: Date, locale: Locale): string | null {
  if (!stop) return null;
  const time = formatUpcomingTime({ date: stop.date, time: stop.start }, now, locale);
  return STATUS_PHRASES[locale].formatNextStop(time, stop.placeName);
}

export function getStatusLabel(status: OpenStatus, now: Date, locale: Locale): StatusLabel {
  const phrases = STATUS_PHRASES[locale];
  switch (status.kind) {
    case 'open': {
      const closing = status.closesAt
        ? phrases.formatClosing(getJapanClosingTime(status.closesAt))
        : phrases.allDay;
      const reopening = formatReopening(status.reopensAt, locale);
      const fullDetail = reopening ? `${closing}${phrases.listSeparator}${reopening}` : closing;
      return createLabel('open', phrases.open, closing, fullDetail);
    }
    case 'closingSoon':
      return createLabel(
        'warning',
        phrases.formatClosingSoon(status.minutesLeft),
        null,
        formatReopening(status.reopensAt, locale),
      );
    case 'soldOut':
      return createLabel('error', phrases.soldOut, formatOpening(status.opensAt, now, locale));
    case 'closed':
    case 'closedToday':
      return createLabel(
        'neutral',
        phrases[status.kind],
        formatOpening(status.opensAt, now, locale),
      );
    case 'hoursNotListed':
      return createLabel('neutral', phrases.hoursNotListed, null);
    case 'noStopToday':
    case 'finishedForToday':
      return createLabel(
        'neutral',
        phrases[status.kind],
        null,
        formatNextStop(status.nextStop, now, locale),
      );
  }
}
