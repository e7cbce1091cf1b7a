import { groupClosures, type ClosureRange } from '@takeout/domain/hours/closures';
import { getBusinessDate } from '@takeout/domain/hours/opening-ranges';
import { formatDateRange } from '@takeout/domain/labels/date-labels';
import { useLocale } from '../../../i18n/use-locale';
import { useNow } from '../../../state/now';
import { useEditedListing } from '../edited-listing';

export function useUpcomingClosures(): { range: ClosureRange; label: string }[] {
  const locale = useLocale();
  const listing = useEditedListing();
  const businessDate = getBusinessDate(listing, useNow());
  return groupClosures(listing.closures.filter((date) => date >= businessDate)).map((range) => ({
    range,
    label: formatDateRange(range.date, range.endDate, locale),
  }));
}
