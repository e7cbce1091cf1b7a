import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import type { ColorName } from './theme/colors';
import { createStyles } from './theme/create-styles';
import { DISABLED_OPACITY, FLOATING_SHADOW, RADII, TOUCH_TARGET } from './theme/tokens';

export type IconButtonVariant = 'plain' | 'filled' | 'surface' | 'floating' | 'overlay';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'overlay' ? 'onScrim' : 'text',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: 'transparent' },
  filled: { backgroundColor: colors.fill },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.surface, ...FLOATING_SHADOW },
  overlay: { backgroundColor: `${colors.onScrim}33` },
  disabled: { opacity: DISABLED_OPACITY },
}));
