import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationNotice } from '../../components/place-search/location-notice';
import { RowIcon } from '../../components/place-search/row-icon';
import { useLocationRequest } from '../../components/place-search/use-location-request';
import { useLocationActions } from '../../state/location/use-location-actions';
import { useDevicePosition, useReferencePoint } from '../../state/location/use-reference-point';
import { ListItem } from '../../ui/list-item';

export function MyLocationRow({ onLocated }: { onLocated: () => void }): ReactNode {
  const { t } = useTranslation('place-search');
  const referencePoint = useReferencePoint();
  const devicePosition = useDevicePosition();
  const request = useLocationRequest(useLocationActions().selectDeviceLocation, { onLocated });
  const failure = referencePoint.kind === 'unavailable' ? referencePoint.reason : request.failure;
  // A position that arrives after a visit to Settings makes an earlier denial out of date.
  const isFailureCurrent = !request.isPending && !(failure === 'denied' && devicePosition);
  return (
    <View>
      <ListItem
        title={t(request.isPending ? 'locating' : 'useMyLocation')}
        color="accent"
        leading={<RowIcon name="near_me-fill" isAccented isBusy={request.isPending} />}
        hasChevron={false}
        onPress={request.start}
      />
      {failure && isFailureCurrent && <LocationNotice reason={failure} />}
    </View>
  );
}
