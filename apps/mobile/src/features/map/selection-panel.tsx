import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { ListingRow } from '../../components/listing-row/listing-row';
import { useReferencePosition } from '../../state/location/use-reference-point';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { FloatingPanel } from './floating-panel';
import type { MapSelection } from './use-map-selection';

/** The card of one pin, or the list of a stack of pins or of all results. */
export function SelectionPanel({ selection }: { selection: MapSelection }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const origin = useReferencePosition();
  const { listings, singleListing, isAll, clear } = selection;

  if (singleListing) {
    return (
      <FloatingPanel key="card" announcement={singleListing.name} onDismiss={clear}>
        <ScrollView alwaysBounceVertical={false}>
          <ListingRow listing={singleListing} origin={origin} variant="card" />
        </ScrollView>
      </FloatingPanel>
    );
  }
  const title = t(isAll ? 'resultCount' : 'stackPin', { count: listings.length });
  return (
    <FloatingPanel key="list" announcement={title} onDismiss={clear}>
      <View style={styles.header}>
        <Text
          variant="name"
          role="heading"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon="close" label={t('common:close')} onPress={clear} />
      </View>
      {/* Unlike LegendList, FlatList can take the height of its rows. */}
      <FlatList
        data={listings}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListingRow
            listing={item}
            origin={origin}
            variant={index === listings.length - 1 ? 'card' : 'row'}
          />
        )}
        alwaysBounceVertical={false}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
