import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { SPACING } from './theme/tokens';

interface ListItemProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Applies to the title and the icon. */
  color?: ColorName;
  isTitleBold?: boolean;
}

/** Has no horizontal padding: the screen or card around it provides that. */
export function ListItem({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  color,
  isTitleBold = true,
}: ListItemProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'secondaryText'} />}
      {leading}
      <View style={styles.body}>
        <Text color={color} isBold={isTitleBold}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="meta" color="secondaryText">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {value !== undefined && (
        <Text color="secondaryText" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron_right" color="secondaryText" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable onPress={() => onPress()} style={styles.row}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1 },
  value: { maxWidth: '45%' },
});
