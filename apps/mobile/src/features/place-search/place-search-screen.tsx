import type { Place } from '@takeout/domain/places/place';
import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceResults } from '../../components/place-search/place-results';
import type { RootScreenProps } from '../../services/navigation-types';
import { useLocationActions } from '../../state/location/use-location-actions';
import { placeChoiceCountAtom } from '../../state/places/place-choice-count';
import { IconButton } from '../../ui/icon-button';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SearchField } from '../../ui/search-field';
import { SPACING } from '../../ui/theme/tokens';
import { MyLocationRow } from './my-location-row';
import { RecentPlaceList } from './recent-place-list';
import { addRecentPlaceAtom } from './recent-places';

export function PlaceSearchScreen({ navigation }: RootScreenProps<'PlaceSearch'>): ReactNode {
  const { t } = useTranslation(['place-search', 'common']);
  const { choosePlace } = useLocationActions();
  const addRecentPlace = useSetAtom(addRecentPlaceAtom);
  const setChoiceCount = useSetAtom(placeChoiceCountAtom);
  const [text, setText] = useState('');

  function finishChoice(): void {
    setChoiceCount((count) => count + 1);
    // A second tap during the closing transition must not also close the screen underneath.
    if (navigation.isFocused()) navigation.goBack();
  }

  function selectPlace(place: Place): void {
    choosePlace(place);
    addRecentPlace(place);
    finishChoice();
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon="arrow_back" label={t('common:back')} onPress={navigation.goBack} />
      <View style={styles.field}>
        <SearchField label={t('placeholder')} autoFocus onChangeText={setText} />
      </View>
    </View>
  );
  return (
    <ScrollScreen header={header}>
      {text.trim() === '' && (
        <>
          <MyLocationRow onLocated={finishChoice} />
          <RecentPlaceList onSelect={selectPlace} />
        </>
      )}
      <PlaceResults text={text} onSelect={selectPlace} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  field: { flex: 1 },
});
