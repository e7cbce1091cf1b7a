import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import notices from '../../../assets/licences.json';
import { Divider } from '../../ui/divider';
import { ListItem } from '../../ui/list-item';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { LicencesHeader } from './licences-header';

type PackageNotice = (typeof notices.packages)[number];

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'licences' });
  const insets = useSafeAreaInsets();
  const [openNotice, setOpenNotice] = useState<PackageNotice | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <FlatList
        data={notices.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListItem title={item.name} subtitle={item.licence} onPress={() => setOpenNotice(item)} />
        )}
        ListHeaderComponent={LicencesHeader}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom }}
      />
      {openNotice && (
        <Sheet isOpen title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text variant="meta" selectable>
            {notices.texts[openNotice.textIndex] || t('noText', { licence: openNotice.licence })}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
