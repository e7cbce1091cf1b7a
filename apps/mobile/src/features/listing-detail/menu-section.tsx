import { formatPrice, type MenuItem } from '@takeout/domain/listing/menu-item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { ExpandableList } from './expandable-list';

const INITIAL_ITEM_COUNT = 10;

function MenuRow({ item }: { item: MenuItem }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.nameAndPrice}>
        <Text style={styles.name}>{item.name}</Text>
        <Text isBold>{formatPrice(item.priceYen)}</Text>
      </View>
      {item.note !== null && (
        <Text variant="meta" color="secondaryText">
          {item.note}
        </Text>
      )}
    </View>
  );
}

export function MenuSection({ menu }: { menu: MenuItem[] }): ReactNode {
  const { t } = useTranslation('listing-detail');
  return (
    <Section
      title={t('menu.title')}
      trailing={
        <Text variant="meta" color="secondaryText">
          {t('menu.taxIncluded')}
        </Text>
      }
    >
      {menu.length === 0 && <Text color="secondaryText">{t('menu.empty')}</Text>}
      <ExpandableList
        items={menu}
        initialCount={INITIAL_ITEM_COUNT}
        renderItem={(item) => <MenuRow item={item} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  nameAndPrice: { flexDirection: 'row', gap: SPACING.lg },
  name: { flex: 1 },
});
