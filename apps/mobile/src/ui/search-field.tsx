import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';
import { createStyles } from './theme/create-styles';
import { RADII, SPACING, TOUCH_TARGET } from './theme/tokens';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'ref'> {
  /** The placeholder and the accessible name. */
  label: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, onChangeText, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [hasText, setHasText] = useState(Boolean(inputProps.defaultValue));

  function handleChangeText(text: string): void {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    handleChangeText('');
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={22} color="secondaryText" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        onChangeText={handleChangeText}
        style={styles.input}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon="cancel-fill"
          label={t('clear')}
          color="secondaryText"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.sm },
}));
