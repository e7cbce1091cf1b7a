import { formatDistance } from '@takeout/domain/geo/distance';
import { formatTimeRange } from '@takeout/domain/labels/date-labels';
import type { StatusLabel } from '@takeout/domain/labels/status-labels';
import { hasStopEnded, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n/use-locale';
import { useNowSelector } from '../state/now';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme/tokens';
import { DateTile } from './date-tile';
import { StatusLine } from './status-line';

type StopStatus = Pick<StatusLabel, 'tone' | 'word'>;

interface StopRowProps {
  stop: ScheduleStop;
  /** The truck's status, for the stop at which it is now. */
  status?: StopStatus;
  distanceMeters?: number | null;
  onPress?: () => void;
  /** Shown only on a row that is not pressable. */
  trailing?: ReactNode;
}

export function StopRow({
  stop,
  status,
  distanceMeters,
  onPress,
  trailing,
}: StopRowProps): ReactNode {
  const { t } = useTranslation('listing');
  const locale = useLocale();
  const today = useNowSelector(getJapanDate);
  const hasEnded = useNowSelector((now) => hasStopEnded(stop, now));

  function getStopStatus(): StopStatus | undefined {
    if (stop.isCancelled) return { tone: 'error', word: t('cancelled') };
    return hasEnded ? { tone: 'neutral', word: t('ended') } : status;
  }

  const stopStatus = getStopStatus();
  const times = formatTimeRange(stop.start, stop.end, locale);
  const detail =
    typeof distanceMeters === 'number' ? `${times} · ${formatDistance(distanceMeters)}` : times;
  const content = (
    <>
      <DateTile date={stop.date} today={today} />
      <View style={styles.body}>
        <Text
          isBold
          color={stop.isCancelled || hasEnded ? 'secondaryText' : 'text'}
          style={stop.isCancelled && styles.cancelled}
        >
          {stop.placeName}
        </Text>
        {stopStatus ? (
          <StatusLine label={{ ...stopStatus, detail }} />
        ) : (
          <Text variant="meta" color="secondaryText">
            {detail}
          </Text>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Pressable onPress={() => onPress()} style={styles.row}>
        {content}
        <Icon name="chevron_right" color="secondaryText" />
      </Pressable>
    );
  }
  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        {content}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
