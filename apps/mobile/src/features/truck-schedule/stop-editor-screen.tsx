import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnListingLoader } from '../../components/operator/own-listing-loader';
import type { RootScreenProps, RootStackParamList } from '../../services/navigation-types';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ExistingStopEditor } from './existing-stop-editor';
import { NewStopEditor } from './new-stop-editor';
import { useScheduleStops } from './use-schedule-stops';

export function StopEditorScreen({ route }: RootScreenProps<'StopEditor'>): ReactNode {
  const { t } = useTranslation('truck-schedule');
  const { listingId, stopId } = route.params;
  return (
    <OwnListingLoader listingId={listingId} title={t(stopId ? 'editStop' : 'addStop')}>
      {(listing) => <StopEditor listing={listing} {...route.params} />}
    </OwnListingLoader>
  );
}

type StopEditorProps = RootStackParamList['StopEditor'] & { listing: ListingDetail };

function StopEditor({ listing, stopId, date }: StopEditorProps): ReactNode {
  const { t } = useTranslation(['truck-schedule', 'errors']);
  const { stops } = useScheduleStops(listing);
  // Kept once found, so that the form stays on screen while it closes after a deletion.
  const [stop, setStop] = useState<ScheduleStop>();
  const savedStop = stops.find(({ id }) => id === stopId);
  if (savedStop && !stop) setStop(savedStop);

  if (!stopId) return <NewStopEditor listingId={listing.id} date={date} stops={stops} />;
  if (stop) return <ExistingStopEditor stop={stop} stops={stops} />;
  return (
    <Screen>
      <ScreenHeader title={t('editStop')} />
      <EmptyState illustration="search" title={t('errors:api.not_found')} />
    </Screen>
  );
}
