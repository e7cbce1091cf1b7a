import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { fromPickerDate, getPickerLimits, toPickerDate } from './picker-value';

/** Both show a 24-hour clock, like the rest of the app. */
const PICKER_LOCALES = { ja: 'ja_JP', en: 'en_GB' };

/** The iOS picker is an inline view, so it is shown in a sheet. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [date, setDate] = useState(() => toPickerDate(props.mode, props.value));
  return (
    <Sheet
      isOpen
      title={props.title}
      onClose={props.onCancel}
      footer={
        <Button
          label={t('done')}
          onPress={() => props.onConfirm(fromPickerDate(props.mode, date))}
        />
      }
    >
      <NativePicker
        testID="native-picker"
        mode={props.mode}
        // The library supports `locale` only in the spinner.
        display="spinner"
        locale={PICKER_LOCALES[locale]}
        value={date}
        {...getPickerLimits(props)}
        onValueChange={(_event, newDate) => setDate(newDate)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
