import { CODE_LENGTH } from '@takeout/domain/account/sign-in';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { createStyles } from '../../ui/theme/create-styles';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { extractCodeDigits } from './extract-code-digits';

interface CodeInputProps {
  digits: string;
  isInvalid: boolean;
  /** Discards typing without closing the keyboard, as `editable={false}` would. */
  isLocked: boolean;
  onChange: (digits: string) => void;
}

/** One transparent input lies over the boxes, so paste and one-time-code autofill work as usual. */
export function CodeInput({ digits, isInvalid, isLocked, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation('sign-in');
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [clearCount, setClearCount] = useState(0);

  // The native input ignores a `clear` inside `onChangeText`, which carries a stale event count.
  useEffect(() => {
    if (clearCount > 0) inputRef.current?.clear();
  }, [clearCount]);

  function handleChangeText(text: string): void {
    const typedDigits = extractCodeDigits(text);
    // A whole code is submitted at once, and the next keystroke starts a new attempt.
    if (isLocked || typedDigits.length === CODE_LENGTH) setClearCount((count) => count + 1);
    if (!isLocked) onChange(typedDigits);
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === digits.length && styles.next,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {digits[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={t('codeLabel')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        // With `caretHidden` or `opacity: 0`, the paste menu does not open.
        selectionColor="transparent"
        cursorColor="transparent"
        onChangeText={handleChangeText}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  next: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: { color: 'transparent', opacity: 0.02 },
}));
