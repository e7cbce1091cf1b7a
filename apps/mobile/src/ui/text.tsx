import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme-provider';
import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from './theme/typography';

const HEADER_VARIANTS: TextVariant[] = ['title', 'heading', 'section'];

/** Large headings scale less than body text, as they do in both systems, and remain the larger. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.5,
  heading: 1.7,
  section: 1.85,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold = false,
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={HEADER_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        styles.base,
        TEXT_VARIANTS[variant],
        isBold && styles.bold,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontFamily: FONT_FAMILY, includeFontPadding: false },
  bold: { fontWeight: '700' },
});
