import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import iconPaths from '../../assets/icons.json';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme-provider';

export type IconName = keyof typeof iconPaths;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value, such as a category's, that replaces `color`. */
  tint?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 -960 960 960">
        <Path d={iconPaths[name]} fill={tint ?? colors[color]} />
      </Svg>
    </View>
  );
}
