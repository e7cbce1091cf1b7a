import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { ListItem } from './list-item';
import { Pressable } from './pressable';
import { SwitchIndicator, type SwitchTone } from './switch-indicator';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  tone?: SwitchTone;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onValueChange,
  tone = 'accent',
}: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
    >
      <ListItem
        title={label}
        subtitle={description}
        leading={icon && <Icon name={icon} color={tone === 'eco' ? 'eco' : 'secondaryText'} />}
        trailing={<SwitchIndicator isChecked={value} tone={tone} />}
      />
    </Pressable>
  );
}
