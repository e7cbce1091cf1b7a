import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_STYLE, useThumbnailSize } from '../../components/listing-row/row-layout';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme-provider';
import { RADII, SPACING } from '../../ui/theme/tokens';

interface UnavailableRowProps {
  name: string | null;
  onRemove: () => void;
}

/** A favourite whose listing is hidden or suspended. Only its cached name is known. */
export function UnavailableRow({ name, onRemove }: UnavailableRowProps): ReactNode {
  const { t } = useTranslation('favourites');
  const { colors } = useTheme();
  const size = useThumbnailSize();
  const displayName = name ?? t('unnamedListing');
  return (
    <View>
      <View accessible style={ROW_STYLE}>
        <View style={[styles.picture, { width: size, height: size, backgroundColor: colors.fill }]}>
          <Icon name="storefront" size={size / 2.5} color="border" />
        </View>
        <View style={styles.text}>
          <Text variant="name" color="secondaryText" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="meta" color="secondaryText">
            {t('unavailable')}
          </Text>
        </View>
      </View>
      <View style={styles.button}>
        <IconButton
          icon="favorite-fill"
          color="secondaryText"
          label={t('removeLabel', { name: displayName })}
          onPress={onRemove}
        />
      </View>
      <View style={{ marginLeft: SPACING.lg + size + SPACING.md, marginRight: SPACING.lg }}>
        <Divider />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  text: { flex: 1, marginRight: SPACING.xxl },
  button: { position: 'absolute', top: 0, right: SPACING.xs },
});
