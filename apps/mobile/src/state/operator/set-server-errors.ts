import { ApiError } from '@takeout/domain/api/api-error';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Shows a refusal at the fields that it names. Returns false when it names no field of `form`. */
export function setServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([name]) => name in form.getValues(),
  );
  fieldErrors.forEach(([name, message], index) => {
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}
