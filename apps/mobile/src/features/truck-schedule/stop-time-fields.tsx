import { formatDate, formatTimeRange } from '@takeout/domain/labels/date-labels';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { findOverlappingStop } from '@takeout/domain/stops/stop-rules';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../components/operator/date-time-field';
import { useErrorMessages } from '../../i18n/use-error-messages';
import { useLocale } from '../../i18n/use-locale';
import { useNowSelector } from '../../state/now';
import { FieldError } from '../../ui/field-error';
import { SPACING } from '../../ui/theme/tokens';
import { getLastStopDate } from './schedule-weeks';
import { getEndForStart } from './stop-defaults';
import { setStopTimes, stopFormSchema, type StopForm } from './stop-form-values';

interface StopTimeFieldsProps {
  form: StopForm;
  stops: ScheduleStop[];
}

export function StopTimeFields({ form, stops }: StopTimeFieldsProps): ReactNode {
  const { t } = useTranslation('truck-schedule');
  const locale = useLocale();
  const { getFieldMessage } = useErrorMessages();
  const today = useNowSelector(getJapanDate);
  const { control } = form;
  const [days, start, end] = useWatch({ control, name: ['days', 'start', 'end'] });
  const { errors } = useFormState({ control });

  function getOverlapMessage(): string | undefined {
    const overlappingStop = stopFormSchema
      .safeParse(form.getValues())
      .data?.map((stop) => findOverlappingStop(stops, { ...stop, isCancelled: false }))
      .find(Boolean);
    if (!overlappingStop) return undefined;
    return t('overlap', {
      placeName: overlappingStop.placeName,
      date: formatDate(overlappingStop.date, locale),
      times: formatTimeRange(overlappingStop.start, overlappingStop.end, locale),
    });
  }

  function chooseTimes(times: { start?: string; end: string }): void {
    form.setValue('areTimesChosen', true);
    setStopTimes(form, times);
  }

  const errorCode = (errors.start ?? errors.end)?.message;
  const overlapMessage = errorCode === 'overlap' ? getOverlapMessage() : undefined;
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <DateTimeField
          label={t('date')}
          mode="date"
          value={days[0].date}
          minimumDate={days[0].date < today ? days[0].date : today}
          maximumDate={getLastStopDate(today)}
          onChange={(date) => {
            if (date !== days[0].date) setStopTimes(form, { days: [{ id: days[0].id, date }] });
          }}
        />
        <View style={[styles.row, styles.times]}>
          <DateTimeField
            label={t('start')}
            mode="time"
            value={start}
            isInvalid={errors.start !== undefined}
            onChange={(newStart) =>
              chooseTimes({
                start: newStart,
                end: getEndForStart({ ...days[0], start, end }, newStart),
              })
            }
          />
          <DateTimeField
            label={t('end')}
            mode="time"
            value={end}
            isEndTime
            isInvalid={errorCode !== undefined}
            onChange={(newEnd) => chooseTimes({ end: newEnd })}
          />
        </View>
      </View>
      <FieldError message={overlapMessage ?? getFieldMessage(errorCode)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  times: { flexGrow: 2, flexWrap: 'nowrap' },
});
