import { formatDate } from '@takeout/domain/labels/date-labels';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import { useServices } from '../../services/services-context';
import { FieldLabel } from '../../ui/field-label';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { RADII, SPACING } from '../../ui/theme/tokens';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'title' | 'onConfirm' | 'onCancel'> {
  label: string;
  /** Reports midnight as "24:00". */
  isEndTime?: boolean;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}

/** Opens the native picker. In a row, it shares the width with its siblings. */
export function DateTimeField({
  label,
  isEndTime = false,
  isInvalid = false,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const { mode, value } = pickerProps;
  const text = mode === 'date' ? formatDate(value, locale) : value;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <View style={styles.field}>
      <FieldLabel text={label} />
      <Pressable
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={[styles.button, isInvalid && styles.invalid]}
      >
        <Text isBold align="center">
          {text}
        </Text>
      </Pressable>
      {isPicking && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={(pickedValue) => {
            setIsPicking(false);
            onChange(isEndTime && pickedValue === '00:00' ? '24:00' : pickedValue);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { flexGrow: 1, gap: 6 },
  button: {
    minHeight: 52,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error, outlineWidth: 1 },
}));
