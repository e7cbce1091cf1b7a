import {
  formatDate,
  formatMonth,
  getDayOfMonth,
  getWeekdayLabel,
} from '@takeout/domain/labels/date-labels';
import { getDayOfWeek } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../i18n/use-locale';
import { Text } from '../ui/text';
import { createStyles } from '../ui/theme/create-styles';
import { SPACING } from '../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../ui/theme/typography';

interface DateTileProps {
  date: string;
  today: string;
}

/** Names the month only when it is not the current one. */
export function DateTile({ date, today }: DateTileProps): ReactNode {
  const { t } = useTranslation('listing');
  const locale = useLocale();
  const styles = useStyles();
  const isToday = date === today;
  const isOtherMonth = date.slice(0, 7) !== today.slice(0, 7);
  const isMonthFirst = isOtherMonth && locale === 'ja';
  const textProps = {
    color: isToday ? 'onAccent' : 'text',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  return (
    <View
      role="img"
      aria-label={formatDate(date, locale)}
      style={[styles.tile, isToday && styles.today, isMonthFirst && styles.reversed]}
    >
      <Text variant="caption" {...textProps}>
        {isToday ? t('today') : getWeekdayLabel(getDayOfWeek(date), locale)}
      </Text>
      <Text variant="name" {...textProps}>
        {getDayOfMonth(date)}
      </Text>
      {isOtherMonth && (
        <Text variant="caption" {...textProps}>
          {formatMonth(date, locale)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: SPACING.md,
    backgroundColor: colors.fill,
  },
  reversed: { flexDirection: 'column-reverse' },
  today: { backgroundColor: colors.accent },
}));
