import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@takeout/domain/labels/date-labels';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import { listWeekStops } from '@takeout/domain/stops/week-copy';
import { getWeekStartDate } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EditorScreen } from '../../components/operator/editor-screen';
import { SaveButton } from '../../components/operator/save-button';
import { useLocale } from '../../i18n/use-locale';
import { useNow } from '../../state/now';
import { Button } from '../../ui/button';
import { Spinner } from '../../ui/spinner';
import { CopyResultBanner } from './copy-result-banner';
import { DayStrip } from './day-strip';
import { PastStopsBanner } from './past-stops-banner';
import { getNextWeek, getPreviousWeek, hasActiveStopOn } from './schedule-weeks';
import { getDefaultDate } from './stop-defaults';
import { UnsavedStopBanner } from './unsaved-stop-banner';
import { useDisplayedWeek } from './use-displayed-week';
import { useScheduleStops } from './use-schedule-stops';
import { useWeekCopy } from './use-week-copy';
import { WeekNavigator } from './week-navigator';
import { WeekStopList } from './week-stop-list';

export function WeekSchedule({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation('truck-schedule');
  const navigation = useNavigation();
  const locale = useLocale();
  const now = useNow();
  const { today, weekStartDate, showDate } = useDisplayedWeek();
  const { stops, pastStatus } = useScheduleStops(listing);
  const weekCopy = useWeekCopy(listing.id, showDate);
  const weekStops = listWeekStops(stops, weekStartDate);
  const previousWeek = getPreviousWeek(weekStartDate, stops, today);
  const nextWeek = getNextWeek(weekStartDate, today);
  // An empty week offers the week before it, which saves going back to copy.
  const sourceWeek = weekStops.length > 0 ? nextWeek && weekStartDate : previousWeek;
  const canCopy = sourceWeek !== null && listWeekStops(stops, sourceWeek).length > 0;
  const isWeekLoaded = pastStatus === 'ready' || weekStartDate >= today;

  function showWeek(date: string): void {
    weekCopy.dismiss();
    showDate(date);
  }

  function openEditor(target: { stopId: string } | { date: string }): void {
    weekCopy.dismiss();
    navigation.navigate('StopEditor', { listingId: listing.id, ...target });
  }

  return (
    <EditorScreen
      title={t('title')}
      error={weekCopy.error}
      footer={
        <SaveButton
          icon="add"
          label={t('addStop')}
          onPress={() => openEditor({ date: getDefaultDate(stops, weekStartDate, now) })}
        />
      }
    >
      <View>
        <WeekNavigator
          weekStartDate={weekStartDate}
          previousWeek={previousWeek}
          nextWeek={nextWeek}
          onChange={showWeek}
        />
        <DayStrip
          weekDate={weekStartDate}
          today={today}
          hasStop={(date) => hasActiveStopOn(stops, date)}
          getLabel={(date) => t('addStopOn', { date: formatDate(date, locale) })}
          onPress={(date) => openEditor({ date })}
        />
        <UnsavedStopBanner listingId={listing.id} />
        {weekCopy.result && <CopyResultBanner result={weekCopy.result} />}
        {pastStatus === 'error' && <PastStopsBanner />}
        {(isWeekLoaded || weekStops.length > 0) && (
          <WeekStopList stops={weekStops} onSelect={({ id }) => openEditor({ stopId: id })} />
        )}
        {!isWeekLoaded && pastStatus === 'loading' && <Spinner />}
      </View>
      {canCopy && (
        <SaveButton
          variant="secondary"
          icon="content_copy"
          label={t(sourceWeek === weekStartDate ? 'copyToNextWeek' : 'copyPreviousWeek')}
          isBusy={weekCopy.isPending}
          onPress={() => weekCopy.copyWeek(sourceWeek)}
        />
      )}
      {weekStartDate !== getWeekStartDate(today) && (
        <Button variant="text" label={t('backToThisWeek')} onPress={() => showWeek(today)} />
      )}
    </EditorScreen>
  );
}
