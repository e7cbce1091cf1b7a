import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StopRow } from '../../components/stop-row';
import { Divider } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';

interface WeekStopListProps {
  stops: ScheduleStop[];
  onSelect: (stop: ScheduleStop) => void;
}

export function WeekStopList({ stops, onSelect }: WeekStopListProps): ReactNode {
  const { t } = useTranslation('truck-schedule');
  if (stops.length === 0) {
    return <EmptyState isInline illustration="truck" title={t('empty')} message={t('emptyHint')} />;
  }
  return stops.map((stop) => (
    <Fragment key={stop.id}>
      <StopRow stop={stop} onPress={() => onSelect(stop)} />
      <Divider />
    </Fragment>
  ));
}
