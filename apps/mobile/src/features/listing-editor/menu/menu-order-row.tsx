import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';
import { useIsNarrow } from '../../../ui/use-is-narrow';

interface MenuOrderRowProps {
  name: string;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
}

export function MenuOrderRow({ name, index, itemCount, onMove }: MenuOrderRowProps): ReactNode {
  const { t } = useTranslation('menu-editor');
  const isNarrow = useIsNarrow();
  const moves = [
    { icon: 'vertical_align_top', label: t('order.moveToTop', { name }), targetIndex: 0 },
    {
      icon: 'arrow_upward',
      label: t('order.moveUp', { name }),
      targetIndex: Math.max(0, index - 1),
    },
    {
      icon: 'arrow_downward',
      label: t('order.moveDown', { name }),
      targetIndex: Math.min(itemCount - 1, index + 1),
    },
  ] as const;
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <Text isBold style={!isNarrow && styles.name}>
        {name}
      </Text>
      <View style={styles.buttons}>
        {moves.map(({ icon, label, targetIndex }) => (
          <IconButton
            key={icon}
            icon={icon}
            label={label}
            isDisabled={targetIndex === index}
            onPress={() => onMove(targetIndex)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  column: { paddingTop: SPACING.md },
  name: { flex: 1, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -SPACING.md },
});
