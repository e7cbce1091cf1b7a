import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import { fromPickerDate, getPickerLimits, toPickerDate } from './picker-value';

/** Uses the imperative API: the library's component resets the dialog when a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(fromPickerDate(mode, date)));
  const cancelPicker = useEffectEvent(() => props.onCancel());
  const getInitialOptions = useEffectEvent(() => ({
    value: toPickerDate(mode, props.value),
    ...getPickerLimits(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
