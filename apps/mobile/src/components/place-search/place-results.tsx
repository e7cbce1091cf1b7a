import type { Place } from '@takeout/domain/places/place';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPlaceKey } from '../../state/places/place-key';
import { usePlaceSearch } from '../../state/places/use-place-search';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/spinner';
import { PlaceRow } from './place-row';

interface PlaceResultsProps {
  text: string;
  onSelect: (place: Place) => void;
}

/** Renders nothing for blank `text`. Keep it mounted, so that the first keystroke is debounced too. */
export function PlaceResults({ text, onSelect }: PlaceResultsProps): ReactNode {
  const { t } = useTranslation(['place-search', 'common']);
  const search = usePlaceSearch(text);
  switch (search.kind) {
    case 'blank':
      return null;
    case 'searching':
      return <Spinner />;
    case 'noMatch':
      return (
        <View>
          <EmptyState
            isInline
            illustration="search"
            title={t('noMatch')}
            message={t('noMatchHint')}
          />
        </View>
      );
    case 'unavailable':
      return (
        <View>
          <EmptyState
            isInline
            illustration="offline"
            title={t('unavailable')}
            message={t('unavailableHint')}
            action={{ label: t('common:retry'), onPress: search.retry }}
          />
        </View>
      );
    case 'found':
      return (
        <View>
          {search.places.map((place) => (
            <PlaceRow key={getPlaceKey(place)} place={place} onSelect={onSelect} />
          ))}
        </View>
      );
  }
}
