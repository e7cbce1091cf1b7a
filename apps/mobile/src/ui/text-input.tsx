import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { createStyles } from './theme/create-styles';
import { useTheme } from './theme/theme-provider';
import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_VARIANTS } from './theme/typography';

/** A rewritten `value` or a `maxLength` interrupts Japanese conversion on iOS, so neither exists. */
export interface TextInputProps extends Omit<NativeTextInputProps, 'value' | 'maxLength'> {
  ref?: Ref<NativeTextInput>;
}

/** Reads `defaultValue` once, because React Native would write a changed one into the input. */
export function TextInput({ defaultValue, style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [initialText] = useState(defaultValue);
  return (
    <NativeTextInput
      defaultValue={initialText}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: TEXT_VARIANTS.body.fontSize,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
