import type { ListingDetail } from '@takeout/domain/listing/listing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnListingLoader } from '../../components/operator/own-listing-loader';
import type { RootScreenProps, RootStackParamList } from '../../services/navigation-types';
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
  const stops = useScheduleStops(listing);
  // Read once, so that the form stays on screen while it closes after a deletion.
  const [stop] = useState(() => stops.find(({ id }) => id === stopId));
  if (stop) return <ExistingStopEditor stop={stop} stops={stops} />;
  return <NewStopEditor listingId={listing.id} date={date} stops={stops} />;
}
