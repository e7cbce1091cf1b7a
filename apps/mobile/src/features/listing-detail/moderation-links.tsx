import { useNavigation } from '@react-navigation/native';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services-context';
import { useBlockedOperators } from '../../state/blocked-operators';
import { Divider } from '../../ui/divider';
import { ListItem } from '../../ui/list-item';

export function ModerationLinks({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation(['listing-detail', 'common']);
  const navigation = useNavigation();
  const { alerts } = useServices();
  const { blockOperator } = useBlockedOperators();

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: t('block.confirmTitle', { name: listing.name }),
      message: t('block.confirmMessage'),
      confirmLabel: t('block.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) blockOperator(listing);
  }

  return (
    <View>
      <Divider />
      <ListItem
        icon="flag"
        isTitleBold={false}
        title={t('report.title')}
        color="secondaryText"
        onPress={() => navigation.navigate('ReportListing', { listingId: listing.id })}
      />
      <Divider />
      <ListItem
        icon="block"
        isTitleBold={false}
        title={t('block.action')}
        color="secondaryText"
        hasChevron={false}
        onPress={confirmBlock}
      />
    </View>
  );
}
