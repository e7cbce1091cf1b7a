import { formatDistance, getWalkingMinutes } from '@takeout/domain/geo/distance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';

interface RowDistanceProps {
  distanceMeters: number;
  /** One line instead of a right-aligned column. */
  isInline: boolean;
}

export function RowDistance({ distanceMeters, isInline }: RowDistanceProps): ReactNode {
  const { t } = useTranslation('listing');
  const minuteCount = getWalkingMinutes(distanceMeters);
  return (
    <View style={isInline ? styles.line : styles.column}>
      <Text isBold>{formatDistance(distanceMeters)}</Text>
      {minuteCount !== null && (
        <Text variant="caption" color="secondaryText" aria-label={t('walk', { minuteCount })}>
          {t(isInline ? 'walk' : 'walkShort', { minuteCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  column: { alignItems: 'flex-end', paddingTop: 2 },
});
