import { atom, type Getter, type SetStateAction, type WritableAtom } from 'jotai';
import { z } from 'zod';
import { parseStoredJson } from './parse-stored-json';
import { DEVICE_USER_ID, persistedValuesAtom, writePersistedValueAtom } from './persisted-values';

interface PersistedAtomOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Read when the stored value is absent or invalid. Writing it deletes the stored value. */
  defaultValue: Value;
  /** A "user" value survives an expired session, and is deleted on sign-out. */
  scope?: 'device' | 'user';
}

export type PersistedAtom<Value> = WritableAtom<Value, [SetStateAction<Value>], void>;

/** The user whose local data is shown: the one who is signed in, or whose session expired. */
export const localUserIdAtom = createPersistedAtom({
  key: 'localUserId',
  schema: z.string().nullable(),
  defaultValue: null,
});

/** An atom whose value is kept in SQLite as JSON. Atoms with the same `key` share one value. */
export function createPersistedAtom<Value>(
  options: PersistedAtomOptions<Value>,
): PersistedAtom<Value> {
  const { key, schema, defaultValue, scope = 'device' } = options;

  function getUserId(get: Getter): string | null {
    return scope === 'user' ? get(localUserIdAtom) : DEVICE_USER_ID;
  }

  // Separate from the parsed value, so that a write to another key does not parse this one again.
  const jsonAtom = atom((get) => {
    const userId = getUserId(get);
    return get(persistedValuesAtom).find((row) => row.userId === userId && row.key === key)?.json;
  });

  const valueAtom: PersistedAtom<Value> = atom(
    (get) => parseStoredJson(schema, get(jsonAtom)) ?? defaultValue,
    (get, set, update) => {
      const userId = getUserId(get);
      if (userId === null) return;
      const value = update instanceof Function ? update(get(valueAtom)) : update;
      const json = value === defaultValue ? null : JSON.stringify(value);
      set(writePersistedValueAtom, userId, key, json);
    },
  );
  return valueAtom;
}
