/**
 * A modal picker that is open while it is mounted: unmount it in `onConfirm` and `onCancel`.
 * Values are in Japan time, "YYYY-MM-DD" for a date and "HH:mm" for a time. Midnight is returned
 * as "00:00", so a caller that picks a closing time converts it to "24:00".
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The initial value. "24:00" is shown as "00:00". */
  value: string;
  title: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
