import { groupEqualDays } from '@takeout/domain/hours/hours-groups';
import { getCategoryLabel, getListingTypeLabel } from '@takeout/domain/labels/category-labels';
import { formatUpcomingTime } from '@takeout/domain/labels/date-labels';
import { formatDays, formatIntervals } from '@takeout/domain/labels/hours-labels';
import { findNextStop } from '@takeout/domain/stops/current-stop';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../i18n/use-locale';
import { useNow } from '../../../state/now';
import { useUpcomingClosures } from '../closures/use-upcoming-closures';
import { useEditedListing } from '../edited-listing';

export type SectionName = 'basics' | 'location' | 'schedule' | 'menu' | 'hours' | 'closures';

/** A section that holds nothing has an empty summary. */
export function useSectionSummaries(): Record<SectionName, string> {
  const { t } = useTranslation(['listing-sections', 'menu-editor']);
  const locale = useLocale();
  const now = useNow();
  const { type, category, phone, address, lat, stops, menu, hours } = useEditedListing();
  const closures = useUpcomingClosures();
  const nextStop = findNextStop(stops, now);
  return {
    basics: [
      getListingTypeLabel(type, locale),
      category && getCategoryLabel(category, locale),
      phone,
    ]
      .filter(Boolean)
      .join(' · '),
    location: lat === null ? '' : (address ?? t('location.pinOnly')),
    schedule: nextStop
      ? t('schedule.nextStop', {
          time: formatUpcomingTime({ date: nextStop.date, time: nextStop.start }, now, locale),
          placeName: nextStop.placeName,
        })
      : '',
    menu: menu.length === 0 ? '' : t('menu-editor:menu.itemCount', { count: menu.length }),
    hours: groupEqualDays(hours)
      .filter(({ intervals }) => intervals.length > 0)
      .map(
        ({ days, intervals }) =>
          `${formatDays(days, locale)} ${formatIntervals(intervals, locale)}`,
      )
      .join('\n'),
    closures: closures.map(({ label }) => label).join(' · '),
  };
}
