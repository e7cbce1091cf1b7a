import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReferencePoint } from '../../state/location/use-reference-point';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SPACING } from '../../ui/theme/tokens';
import { useAndroidBack } from '../../ui/use-android-back';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { LocationPrompt } from './location-prompt';
import { NearbyHeader } from './nearby-header';
import { NearbyList } from './nearby-list';

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation('nearby');
  const referencePoint = useReferencePoint();
  /** Null while the search field is closed. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const searchText = useDebouncedValue(typedText?.trim() ?? '');
  const isSearchOpen = typedText !== null;
  useAndroidBack(isSearchOpen, () => setTypedText(null));

  if (referencePoint.kind === 'unavailable') {
    return (
      <Screen>
        <NearbyHeader />
        <LocationPrompt reason={referencePoint.reason} />
      </Screen>
    );
  }

  return (
    <Screen>
      <NearbyHeader
        trailing={
          <IconButton
            variant="filled"
            icon={isSearchOpen ? 'close' : 'search'}
            label={t(isSearchOpen ? 'search.close' : 'search.label')}
            onPress={() => setTypedText(isSearchOpen ? null : '')}
          />
        }
      />
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchField
            label={t('search.label')}
            defaultValue={typedText}
            autoFocus
            onChangeText={setTypedText}
          />
        </View>
      )}
      <NearbyList searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
