import { formatDate } from '@takeout/domain/labels/date-labels';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../services/services-context';
import { useNowSelector } from '../../state/now';
import { FieldLabel } from '../../ui/field-label';
import { DayStrip } from './day-strip';
import { hasActiveStopOn } from './schedule-weeks';
import { setStopTimes, toggleDay, type StopForm } from './stop-form-values';

interface StopDaysFieldProps {
  form: StopForm;
  stops: ScheduleStop[];
}

/** Repeats a new stop on other days of its week. */
export function StopDaysField({ form, stops }: StopDaysFieldProps): ReactNode {
  const { t } = useTranslation('truck-schedule');
  const locale = useLocale();
  const { createId, haptics } = useServices();
  const today = useNowSelector(getJapanDate);
  const days = useWatch({ control: form.control, name: 'days' });
  return (
    <View style={styles.field}>
      <FieldLabel text={t('days')} />
      <DayStrip
        weekDate={days[0].date}
        today={today}
        selectedDates={days.map(({ date }) => date)}
        hasStop={(date) => hasActiveStopOn(stops, date)}
        getLabel={(date) => formatDate(date, locale)}
        onPress={(date) => {
          haptics.play('selection');
          setStopTimes(form, { days: toggleDay(form.getValues('days'), { id: createId(), date }) });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
