import type { DateTimePickerProps } from '@takeout/mobile/src/services/date-time-picker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { openDialog } from './browser-dialog';
import { createElement } from './create-element';

export function BrowserDateTimePicker(props: DateTimePickerProps): null {
  const { t } = useTranslation();

  const openPicker = useEffectEvent(() => {
    const input = createElement('input', {
      type: props.mode,
      value: props.value.replace('24:00', '00:00'),
      min: props.minimumDate ?? '',
      max: props.maximumDate ?? '',
      required: true,
      ariaLabel: props.title,
    });
    return openDialog(
      { title: props.title, confirmLabel: t('done'), cancelLabel: t('cancel') },
      (isConfirmed) => (isConfirmed ? props.onConfirm(input.value) : props.onCancel()),
      input,
    );
  });

  useEffect(() => {
    const dialog = openPicker();
    return () => dialog.remove();
  }, [props.mode, props.title]);

  return null;
}
