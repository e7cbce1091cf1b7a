import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoadFailure } from '../../components/use-load-failure';
import { useLocationActions } from '../../state/location/use-location-actions';
import { useReferencePoint } from '../../state/location/use-reference-point';
import { EmptyNotice } from './empty-notice';
import { needsZoomIn } from './map-framing';
import { NoticeCard } from './notice-card';
import type { MapModel } from './use-map-model';

/** Says why there are no pins. It makes way once the user has moved the map to look elsewhere. */
export function MapNotice({ model }: { model: MapModel }): ReactNode {
  const { t } = useTranslation(['map', 'place-search', 'common']);
  const navigation = useNavigation();
  const referencePoint = useReferencePoint();
  const { openSettings } = useLocationActions();
  const failure = useLoadFailure();
  const { areaSearch, results } = model;

  if (areaSearch.canSearchArea) return null;
  if (!areaSearch.area && referencePoint.kind === 'unavailable') {
    const settingsAction = { label: t('common:openSettings'), onPress: openSettings };
    return (
      <NoticeCard
        illustration={referencePoint.reason === 'outside_japan' ? 'japan' : 'location'}
        title={t(`noReferencePoint.${referencePoint.reason}`)}
        message={t('noReferencePoint.hint')}
        action={{
          label: t('place-search:title'),
          onPress: () => navigation.navigate('PlaceSearch'),
        }}
        secondaryAction={referencePoint.reason === 'denied' ? settingsAction : undefined}
      />
    );
  }
  if (results.status === 'error') {
    return (
      <NoticeCard
        {...failure}
        action={{ label: t('common:retry'), onPress: results.refresh, isBusy: results.isFetching }}
      />
    );
  }
  const isAreaCovered = areaSearch.area && !needsZoomIn(areaSearch.area, results.hasMore);
  if (results.status === 'ready' && results.listings.length === 0 && isAreaCovered) {
    return <EmptyNotice isSearchedArea={areaSearch.searchedArea !== null} />;
  }
  return null;
}
