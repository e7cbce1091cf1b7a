import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnListingLoader } from '../../components/operator/own-listing-loader';
import type { RootScreenProps } from '../../services/navigation-types';
import { WeekSchedule } from './week-schedule';

export function TruckScheduleScreen({ route }: RootScreenProps<'TruckSchedule'>): ReactNode {
  const { t } = useTranslation('truck-schedule');
  return (
    <OwnListingLoader listingId={route.params.listingId} title={t('title')}>
      {(listing) => <WeekSchedule listing={listing} />}
    </OwnListingLoader>
  );
}
