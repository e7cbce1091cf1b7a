import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { z } from 'zod';
import { createPersistedAtom, type PersistedAtom } from '../storage/persisted-atom';

/** A draft is a form's unsaved input, so its values need not be valid. */
const draftSchema = z.record(z.string(), z.unknown()).nullable();

type DraftAtom = PersistedAtom<z.infer<typeof draftSchema>>;

export function useDraftAtom(draftKey: string): DraftAtom {
  return useMemo(
    () =>
      createPersistedAtom({
        key: `draft.${draftKey}`,
        schema: draftSchema,
        defaultValue: null,
        scope: 'user',
      }),
    [draftKey],
  );
}

/** Re-renders when the draft appears or disappears, and not on each keystroke. */
export function useHasDraft(draftKey: string): boolean {
  const draftAtom = useDraftAtom(draftKey);
  return useAtomValue(useMemo(() => atom((get) => get(draftAtom) !== null), [draftAtom]));
}
