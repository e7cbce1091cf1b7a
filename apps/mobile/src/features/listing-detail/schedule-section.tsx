import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { hasStopEnded, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StopRow } from '../../components/stop-row';
import type { CurrentListingStatus } from '../../components/use-listing-status';
import { useNow } from '../../state/now';
import { IconButton } from '../../ui/icon-button';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ExpandableList } from './expandable-list';
import { useListingLinks } from './use-listing-links';

const INITIAL_STOP_COUNT = 5;

interface ScheduleSectionProps {
  stops: ScheduleStop[];
  status: CurrentListingStatus;
  origin: Coordinates | null;
}

export function ScheduleSection({ stops, status, origin }: ScheduleSectionProps): ReactNode {
  const { t } = useTranslation('listing-detail');
  const { openDirections } = useListingLinks();
  const now = useNow();
  const upcomingStops = stops.filter((stop) => !hasStopEnded(stop, now));

  function renderStop(stop: ScheduleStop): ReactNode {
    if (stop.isCancelled) return <StopRow stop={stop} />;
    // A neutral status means that the current stop has not started.
    const isActive = stop.id === status.currentStop?.id && status.label.tone !== 'neutral';
    return (
      <StopRow
        stop={stop}
        status={isActive ? status.label : undefined}
        distanceMeters={origin && !isActive ? getDistanceMeters(origin, stop) : null}
        trailing={
          <IconButton
            icon="directions-fill"
            label={t('directionsTo', { placeName: stop.placeName })}
            variant="filled"
            color="accent"
            onPress={() => openDirections(stop)}
          />
        }
      />
    );
  }

  return (
    <Section title={t('schedule.title')}>
      {upcomingStops.length === 0 && <Text color="secondaryText">{t('schedule.empty')}</Text>}
      <ExpandableList
        items={upcomingStops}
        initialCount={INITIAL_STOP_COUNT}
        renderItem={renderStop}
      />
    </Section>
  );
}
