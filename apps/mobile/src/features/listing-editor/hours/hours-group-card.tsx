import type { FieldErrorCode } from '@takeout/domain/api/field-errors';
import { isAllDay, type HoursGroup } from '@takeout/domain/hours/hours-groups';
import { MAX_INTERVALS_PER_DAY, type HoursInterval } from '@takeout/domain/hours/weekly-hours';
import type { DayOfWeek } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { SPACING } from '../../../ui/theme/tokens';
import { DayPicker } from './day-picker';
import { addInterval, ALL_DAY_INTERVAL, DEFAULT_INTERVAL } from './hours-form';
import { IntervalRow } from './interval-row';

interface HoursGroupCardProps extends Pick<ViewProps, 'onLayout'> {
  group: HoursGroup;
  /** One entry per interval. */
  errors: (FieldErrorCode | undefined)[];
  onToggleDay: (day: DayOfWeek) => void;
  onChangeIntervals: (intervals: HoursInterval[]) => void;
}

export function HoursGroupCard({
  group: { days, intervals },
  errors,
  onLayout,
  onToggleDay,
  onChangeIntervals,
}: HoursGroupCardProps): ReactNode {
  const { t } = useTranslation('listing-sections');
  const isOpenAllDay = intervals.some(isAllDay);
  return (
    <Card onLayout={onLayout}>
      <DayPicker days={days} onToggleDay={onToggleDay} />
      {intervals.map((interval, index) => (
        <IntervalRow
          key={index}
          interval={interval}
          error={errors[index]}
          onChange={(changed) =>
            onChangeIntervals(
              intervals.map((other, otherIndex) => (otherIndex === index ? changed : other)),
            )
          }
          onRemove={() =>
            onChangeIntervals(intervals.filter((_other, otherIndex) => otherIndex !== index))
          }
        />
      ))}
      <View style={styles.actions}>
        {!isOpenAllDay && intervals.length < MAX_INTERVALS_PER_DAY && (
          <Chip
            icon="add"
            label={t('hours.addInterval')}
            onPress={() => onChangeIntervals(addInterval(intervals))}
          />
        )}
        <Chip
          label={t('hours.allDay')}
          isSelected={isOpenAllDay}
          onPress={() => onChangeIntervals([isOpenAllDay ? DEFAULT_INTERVAL : ALL_DAY_INTERVAL])}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
