import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../src/services/date-time-picker';

export const FAKE_PICKER_TEST_ID = 'date-time-picker';

/** Exposes its props, so that a test can call `fireEvent(picker, 'confirm', '11:30')`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID={FAKE_PICKER_TEST_ID} {...props} />;
}
