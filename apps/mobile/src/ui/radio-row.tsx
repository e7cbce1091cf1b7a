import type { ReactNode } from 'react';
import { Icon } from './icon';
import { ListItem } from './list-item';
import { Pressable } from './pressable';

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <ListItem
        title={label}
        subtitle={description}
        isTitleBold={isSelected}
        trailing={
          <Icon
            name={isSelected ? 'radio_button_checked' : 'radio_button_unchecked'}
            color={isSelected ? 'accent' : 'border'}
          />
        }
      />
    </Pressable>
  );
}
