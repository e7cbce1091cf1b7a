import { groupClosures } from '@takeout/domain/hours/closures';
import type { ShopCalendar } from '@takeout/domain/hours/opening-ranges';
import { hasListedHours } from '@takeout/domain/hours/weekly-hours';
import { formatDateRange } from '@takeout/domain/labels/date-labels';
import { listHoursRows, type HoursRow } from '@takeout/domain/labels/hours-labels';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { useNowSelector } from '../../state/now';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { RADII, SPACING } from '../../ui/theme/tokens';

function HoursLine({ row: { label, times, isToday } }: { row: HoursRow }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={[styles.line, isToday && styles.today]}>
      <Text isBold={isToday} color={isToday ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      <Text isBold={isToday} align="right" style={styles.times}>
        {times.join('\n')}
      </Text>
    </View>
  );
}

export function HoursSection({ shop }: { shop: ShopCalendar }): ReactNode {
  const { t } = useTranslation('listing-detail');
  const styles = useStyles();
  const locale = useLocale();
  const today = useNowSelector(getJapanDate);
  const closureRanges = groupClosures(shop.closures.filter((date) => date >= today));
  return (
    <Section title={t('hours.title')}>
      {hasListedHours(shop.hours) ? (
        listHoursRows(shop, today, locale).map((row) => <HoursLine key={row.label} row={row} />)
      ) : (
        <Text color="secondaryText">{t('hours.empty')}</Text>
      )}
      {closureRanges.map(({ date, endDate }) => (
        <View key={date} style={styles.closure}>
          <Icon name="event_busy" size={20} color="warning" />
          <Text variant="meta" color="warning" style={styles.closureText}>
            {t('hours.closure', { dates: formatDateRange(date, endDate, locale) })}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  today: {
    marginVertical: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  times: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  closure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  closureText: { flex: 1 },
}));
