import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Icon, type IconName } from './icon';
import { ListItem } from './list-item';
import { useTheme } from './theme/theme-provider';
import { SPACING } from './theme/tokens';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  tone?: 'accent' | 'eco';
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onValueChange,
  tone = 'accent',
  isDisabled = false,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListItem
      title={label}
      subtitle={description}
      leading={icon && <Icon name={icon} color={tone === 'eco' ? 'eco' : 'secondaryText'} />}
      isDisabled={isDisabled}
      trailing={
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={SPACING.md}
          trackColor={{ false: colors.border, true: colors[tone] }}
          thumbColor={colors.onScrim}
        />
      }
    />
  );
}
