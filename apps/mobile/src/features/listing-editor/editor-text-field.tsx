import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useIsOffline } from '../../state/connectivity';
import { FormTextField } from '../../ui/form-text-field';

/** Offline it is read-only, also for a keyboard that is already open. */
export function EditorTextField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactNode {
  return <FormTextField editable={!useIsOffline()} {...props} />;
}
