import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingFilterBar } from '../../components/filters/floating-filter-bar';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme/tokens';
import { MapButtons } from './map-buttons';
import { MapNotice } from './map-notice';
import { MapSearchBox } from './map-search-box';
import { MapStatus } from './map-status';
import { ResultsMap } from './results-map';
import { SelectionPanel } from './selection-panel';
import { useMapModel } from './use-map-model';

export function MapScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [topPadding, setTopPadding] = useState(0);
  const [bottomPadding, setBottomPadding] = useState(0);
  const model = useMapModel(bottomPadding);
  return (
    <Screen edges={[]}>
      <ResultsMap
        model={model}
        padding={{ top: topPadding, right: 0, bottom: bottomPadding, left: 0 }}
      />
      <View
        onLayout={({ nativeEvent }) => setTopPadding(nativeEvent.layout.height)}
        style={[styles.top, { paddingTop: insets.top + SPACING.sm }]}
      >
        <MapSearchBox />
        <FloatingFilterBar />
      </View>
      <View style={styles.middle}>
        <MapStatus model={model} />
        <MapButtons model={model} />
      </View>
      <View
        onLayout={({ nativeEvent }) => setBottomPadding(nativeEvent.layout.height)}
        style={styles.bottom}
      >
        {model.selection.listings.length > 0 ? (
          <SelectionPanel selection={model.selection} />
        ) : (
          <MapNotice model={model} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACING.xs, pointerEvents: 'box-none' },
  middle: { flex: 1, pointerEvents: 'box-none' },
  bottom: { maxHeight: '55%', pointerEvents: 'box-none' },
});
