import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { OfflineBanner } from '../../components/offline-banner';
import { useIsOffline } from '../../state/connectivity';
import { useReferencePoint } from '../../state/location/use-reference-point';
import { Button } from '../../ui/button';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { useTheme } from '../../ui/theme/theme-provider';
import { FLOATING_SHADOW, RADII, SPACING } from '../../ui/theme/tokens';
import { needsZoomIn } from './map-framing';
import type { MapModel } from './use-map-model';

/** Why the pins may be out of date, and under it "Search this area" or the state of the query. */
export function MapStatus({ model }: { model: MapModel }): ReactNode {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { results } = model;
  return (
    <View style={styles.status}>
      {!isOffline && (
        <OfflineBanner hasRefreshFailed={results.hasRefreshFailed} onRetry={results.refresh} />
      )}
      <View style={styles.center}>
        {isOffline && results.status === 'ready' && (
          <StatusPill icon="cloud_off-fill" message={t('offline')} />
        )}
        <QueryStatus model={model} />
      </View>
    </View>
  );
}

function QueryStatus({ model }: { model: MapModel }): ReactNode {
  const { t } = useTranslation(['map', 'place-search']);
  const isLocating = useReferencePoint().kind === 'locating';
  const { areaSearch, results, camera, selection } = model;
  if (areaSearch.canSearchArea) {
    return (
      <Button
        variant="inverse"
        size="small"
        icon="refresh"
        label={t('searchThisArea')}
        onPress={() => {
          selection.clear();
          areaSearch.searchRegion(camera.region);
        }}
        style={FLOATING_SHADOW}
      />
    );
  }
  if (!areaSearch.area) return isLocating && <StatusPill message={t('place-search:locating')} />;
  if (results.isFetching) return <StatusPill message={t('searching')} />;
  if (needsZoomIn(areaSearch.area, results.hasMore)) {
    return <StatusPill icon="zoom_in" message={t('zoomIn')} />;
  }
  return null;
}

/** Shows a spinner in place of a missing `icon`. */
function StatusPill({ message, icon }: { message: string; icon?: IconName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="status" aria-live="polite" style={styles.pill}>
      {icon ? <Icon name={icon} size={20} /> : <ActivityIndicator color={colors.accent} />}
      <Text variant="meta" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: { pointerEvents: 'box-none' },
  center: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
}));
