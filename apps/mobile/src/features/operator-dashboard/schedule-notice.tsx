import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@takeout/domain/labels/date-labels';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import { getScheduleWarning } from '@takeout/domain/stops/schedule-end';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { useNow } from '../../state/now';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

/** Leads to a truck's schedule, with a warning when it is about to run out. */
export function ScheduleNotice({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation('operator-dashboard');
  const locale = useLocale();
  const navigation = useNavigation();
  const warning = getScheduleWarning(listing.stops, useNow());

  function openSchedule(): void {
    navigation.navigate('TruckSchedule', { listingId: listing.id });
  }

  if (!warning) {
    return (
      <Button
        variant="secondary"
        icon="calendar_month"
        label={t('schedule.edit')}
        onPress={openSchedule}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      message={
        warning.kind === 'empty'
          ? t('schedule.empty')
          : t('schedule.endsSoon', { date: formatDate(warning.lastDate, locale) })
      }
      action={{ label: t('schedule.addStops'), onPress: openSchedule }}
    />
  );
}
