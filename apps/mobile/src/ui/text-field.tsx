import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './field-error';
import { FieldLabel } from './field-label';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { createStyles } from './theme/create-styles';
import { DISABLED_OPACITY, RADII, SPACING } from './theme/tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  /** A translated message, which replaces `hint`. */
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <FieldLabel text={label} />
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="meta" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.text, outlineColor: colors.text, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error, outlineWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
}));
