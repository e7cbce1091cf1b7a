import { zodResolver } from '@hookform/resolvers/zod';
import { useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useDraftAtom, useHasDraft } from './drafts';
import { useDraftGuard } from './use-draft-guard';

interface DraftFormOptions<Values, Output> {
  /** Identifies the form and its subject, such as `${listingId}.basics`. */
  draftKey: string;
  schema: z.ZodType<Output, Values>;
  /** The saved values, read once. They must survive a round trip through JSON. */
  defaultValues: NoInfer<Values>;
  /** Discards a stored draft, such as one whose save succeeded although its response was lost. */
  isDraftObsolete?: (draft: NoInfer<Values>) => boolean;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  hasChanges: boolean;
  /** The form started from a stored draft, which is still unsaved. */
  isRestored: boolean;
  /** Call after saving. With `nextValues`, the form restarts from them. */
  clearDraft: (nextValues?: Values) => void;
}

/** A form that stores its unsaved input for the current user, and asks before discarding it. */
export function useDraftForm<Values extends FieldValues, Output>({
  draftKey,
  schema,
  defaultValues,
  isDraftObsolete,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const store = useStore();
  const draftAtom = useDraftAtom(draftKey);
  const savedJson = useRef(JSON.stringify(defaultValues));
  const [restoredValues, setRestoredValues] = useState(() => {
    const draft = store.get(draftAtom);
    const values = { ...defaultValues, ...draft };
    return draft === null || isDraftObsolete?.(values) ? null : values;
  });
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (restoredValues ?? defaultValues) as DefaultValues<Values>,
  });
  const hasChanges = useHasDraft(draftKey);
  useDraftGuard(draftKey);

  useEffect(() => {
    function storeDraft(): void {
      const values = form.getValues();
      store.set(draftAtom, JSON.stringify(values) === savedJson.current ? null : values);
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [form, store, draftAtom]);

  return {
    form,
    hasChanges,
    isRestored: hasChanges && restoredValues !== null,
    clearDraft(nextValues) {
      if (nextValues) form.reset(nextValues);
      savedJson.current = JSON.stringify(form.getValues());
      store.set(draftAtom, null);
      setRestoredValues(null);
    },
  };
}
