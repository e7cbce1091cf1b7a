import { formatDate, formatTimeRange } from '@takeout/domain/labels/date-labels';
import { getStatusLabel } from '@takeout/domain/labels/status-labels';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import { getOpenStatus } from '@takeout/domain/status/open-status';
import { findCurrentStop } from '@takeout/domain/stops/current-stop';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusLine } from '../../components/status-line';
import { useLocale } from '../../i18n/use-locale';
import { useNow } from '../../state/now';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { CorrectionControls } from './correction-controls';
import { ScheduleNotice } from './schedule-notice';

export function TodayCard({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation('operator-dashboard');
  const locale = useLocale();
  const now = useNow();
  const label = getStatusLabel(getOpenStatus(listing, now), now, locale);
  const stop = listing.type === 'truck' && findCurrentStop(listing.stops, now);
  const detail = stop
    ? `${stop.placeName} ${formatTimeRange(stop.start, stop.end, locale)}`
    : label.fullDetail;
  return (
    <Card>
      <View>
        <Text variant="meta" color="secondaryText" isBold>
          {t('today', { date: formatDate(getJapanDate(now), locale) })}
        </Text>
        <Text variant="section">{listing.name}</Text>
        <StatusLine label={{ ...label, detail }} />
      </View>
      <CorrectionControls listing={listing} />
      {listing.type === 'truck' && <ScheduleNotice listing={listing} />}
    </Card>
  );
}
