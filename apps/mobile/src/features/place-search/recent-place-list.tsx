import type { Place } from '@takeout/domain/places/place';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceRow } from '../../components/place-search/place-row';
import { getPlaceKey } from '../../state/places/place-key';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/section';
import { recentPlacesAtom } from './recent-places';

export function RecentPlaceList({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const { t } = useTranslation(['place-search', 'common']);
  const [places, setPlaces] = useAtom(recentPlacesAtom);
  if (places.length === 0) {
    return (
      <View>
        <EmptyState isInline illustration="map" title={t('introTitle')} message={t('introHint')} />
      </View>
    );
  }
  const clearButton = (
    <Button
      variant="text"
      size="small"
      label={t('common:clear')}
      accessibilityLabel={t('clearRecent')}
      onPress={() => setPlaces([])}
    />
  );
  return (
    <Section title={t('recent')} trailing={clearButton}>
      {places.map((place) => (
        <PlaceRow key={getPlaceKey(place)} place={place} icon="history" onSelect={onSelect} />
      ))}
    </Section>
  );
}
