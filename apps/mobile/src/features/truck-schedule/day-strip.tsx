import { getDayOfMonth, getWeekdayLabel } from '@takeout/domain/labels/date-labels';
import { getDayOfWeek } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { DISABLED_OPACITY, RADII, SPACING } from '../../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { canAddStopOn, listWeekDates } from './schedule-weeks';

interface DayStripProps {
  /** Any date in the week to show. */
  weekDate: string;
  today: string;
  /** Makes each day a checkbox instead of a button. */
  selectedDates?: string[];
  hasStop: (date: string) => boolean;
  getLabel: (date: string) => string;
  onPress: (date: string) => void;
}

/** Monday to Sunday, with a dot under each day that has a stop. */
export function DayStrip(props: DayStripProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.strip, useIsNarrow() && styles.wideStrip]}>
      {listWeekDates(props.weekDate).map((date) => (
        <Day key={date} date={date} {...props} />
      ))}
    </View>
  );
}

function Day(props: DayStripProps & { date: string }): ReactNode {
  const { date, today, selectedDates, hasStop, getLabel, onPress } = props;
  const styles = useStyles();
  const locale = useLocale();
  const isSelected = selectedDates?.includes(date);
  const isDisabled = !isSelected && !canAddStopOn(date, today);
  const textProps = {
    color: isSelected ? 'background' : 'text',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  return (
    <Pressable
      role={selectedDates ? 'checkbox' : 'button'}
      aria-label={getLabel(date)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          (selectedDates !== undefined || date === today) && styles.filled,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text variant="caption" {...textProps}>
          {getWeekdayLabel(getDayOfWeek(date), locale)}
        </Text>
        <Text variant="name" {...textProps}>
          {getDayOfMonth(date)}
        </Text>
        <View
          style={[styles.dot, hasStop(date) && styles[isSelected ? 'inverseDot' : 'stopDot']]}
        />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', marginBottom: SPACING.xs, marginHorizontal: -2 },
  // Takes most of the screen's margins, so that a day is 44 points wide on a 320-point phone.
  wideStrip: { marginHorizontal: -SPACING.md },
  target: { flex: 1, paddingHorizontal: 2 },
  day: { alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADII.button },
  filled: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.text },
  disabled: { opacity: DISABLED_OPACITY },
  dot: { width: 5, height: 5, marginTop: 2, borderRadius: RADII.pill },
  stopDot: { backgroundColor: colors.accent },
  inverseDot: { backgroundColor: colors.background },
}));
