import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, type IconProps } from './icon';
import { MAX_COMPACT_FONT_SCALE } from './theme/typography';

/** An icon beside a label, which grows with the system font scale. */
export function LabelIcon({ size, ...iconProps }: IconProps & { size: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <Icon size={size * Math.min(fontScale, MAX_COMPACT_FONT_SCALE)} {...iconProps} />;
}
