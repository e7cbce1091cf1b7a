import { getWeekdayLabel } from '@takeout/domain/labels/date-labels';
import { DAYS_OF_WEEK_MONDAY_FIRST, type DayOfWeek } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../../i18n/use-locale';
import { FieldLabel } from '../../../ui/field-label';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADII, SPACING, TOUCH_TARGET } from '../../../ui/theme/tokens';
import { useIsNarrow } from '../../../ui/use-is-narrow';

interface DayPickerProps {
  days: DayOfWeek[];
  onToggleDay: (day: DayOfWeek) => void;
}

export function DayPicker({ days, onToggleDay }: DayPickerProps): ReactNode {
  const { t } = useTranslation('listing-sections');
  const styles = useStyles();
  const locale = useLocale();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.picker}>
      <FieldLabel text={t('hours.days')} />
      <View style={styles.days}>
        {DAYS_OF_WEEK_MONDAY_FIRST.map((day) => {
          const isSelected = days.includes(day);
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              hitSlop={SPACING.xs / 2}
              onPress={() => onToggleDay(day)}
              style={[
                styles.day,
                isNarrow ? styles.wrapping : styles.equalWidth,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="meta" color={isSelected ? 'background' : 'secondaryText'} isBold>
                {getWeekdayLabel(day, locale)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {days.length === 0 && (
        <Text variant="meta" color="warning">
          {t('hours.noDays')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { gap: 6 },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  day: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  equalWidth: { flex: 1 },
  wrapping: { minWidth: '23%', paddingHorizontal: SPACING.sm },
  selected: { backgroundColor: colors.text },
}));
