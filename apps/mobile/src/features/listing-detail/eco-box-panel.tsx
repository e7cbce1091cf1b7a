import { useNavigation } from '@react-navigation/native';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { RADII, SPACING } from '../../ui/theme/tokens';

export function EcoBoxPanel({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation('listing-detail');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.panel}>
      <View accessible style={styles.offer}>
        <Icon name="nest_eco_leaf-fill" size={32} color="eco" />
        <View style={styles.text}>
          <Text variant="meta" color="eco" isBold>
            {t('ecoBox.title')}
          </Text>
          <Text variant="name">{listing.ecoPerk}</Text>
        </View>
      </View>
      <Button
        label={t('ecoBox.showPass')}
        variant="eco"
        size="small"
        onPress={() => navigation.navigate('EcoBoxPass', { listingId: listing.id })}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A long perk or large text wraps the button onto a line of its own.
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.ecoTint,
  },
  offer: {
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flexShrink: 1 },
  button: { flexGrow: 1 },
}));
