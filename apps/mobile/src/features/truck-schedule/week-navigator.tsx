import { formatDateRange } from '@takeout/domain/labels/date-labels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { getWeekEndDate } from './schedule-weeks';

/** Each week is given by its Monday. Null disables that direction. */
interface WeekNavigatorProps {
  weekStartDate: string;
  previousWeek: string | null;
  nextWeek: string | null;
  onChange: (weekStartDate: string) => void;
}

export function WeekNavigator({
  weekStartDate,
  previousWeek,
  nextWeek,
  onChange,
}: WeekNavigatorProps): ReactNode {
  const { t } = useTranslation('truck-schedule');
  const locale = useLocale();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron_left"
        label={t('previousWeek')}
        isDisabled={previousWeek === null}
        onPress={() => previousWeek && onChange(previousWeek)}
      />
      <Text variant="name" role="heading" aria-live="polite" align="center" style={styles.title}>
        {formatDateRange(weekStartDate, getWeekEndDate(weekStartDate), locale)}
      </Text>
      <IconButton
        icon="chevron_right"
        label={t('nextWeek')}
        isDisabled={nextWeek === null}
        onPress={() => nextWeek && onChange(nextWeek)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginHorizontal: -SPACING.md,
  },
  title: { flex: 1 },
});
