import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useErrorMessages } from '../i18n/use-error-messages';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'defaultValue' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Stated in the "too_long" message. It does not restrict typing. */
  maxLength?: number;
}

/** Binds a `TextField` to react-hook-form, and translates the field's error code. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  maxLength,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, ...field },
    fieldState,
  } = useController({ control, name });
  const { getFieldMessage } = useErrorMessages();
  const text = String(value ?? '');
  const inputText = useRef(text);
  const [revision, setRevision] = useState(0);

  // The input is uncontrolled, so a value from `setValue` or `reset` is shown by remounting it.
  useEffect(() => {
    if (text === inputText.current) return;
    inputText.current = text;
    setRevision((previous) => previous + 1);
  }, [text]);

  return (
    <TextField
      key={revision}
      ref={ref}
      defaultValue={text}
      error={error ?? getFieldMessage(fieldState.error?.message, maxLength)}
      onChangeText={(typedText) => {
        inputText.current = typedText;
        field.onChange(typedText);
        onChangeText?.(typedText);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
