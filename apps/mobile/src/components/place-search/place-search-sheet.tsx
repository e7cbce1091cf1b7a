import type { Place } from '@takeout/domain/places/place';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme/tokens';
import { PlaceResults } from './place-results';

interface PlaceSearchSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (place: Place) => void;
}

export function PlaceSearchSheet({ isOpen, onClose, onSelect }: PlaceSearchSheetProps): ReactNode {
  const { t } = useTranslation('place-search');
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <PlaceSearchForm onSelect={onSelect} />
    </Sheet>
  );
}

function PlaceSearchForm({ onSelect }: Pick<PlaceSearchSheetProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation('place-search');
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  // The sheet opens at its full height, so that the field does not move as results arrive.
  return (
    <View style={{ minHeight: height, gap: SPACING.sm }}>
      <SearchField label={t('placeholder')} autoFocus onChangeText={setText} />
      <PlaceResults text={text} onSelect={onSelect} />
    </View>
  );
}
