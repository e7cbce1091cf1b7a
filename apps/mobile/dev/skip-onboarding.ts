import { createStore } from 'jotai';
import type { SqlDatabase } from '../src/services/sql-database';
import { isOnboardingCompleteAtom } from '../src/state/location/onboarding';
import { loadDatabase } from '../src/state/storage/load-database';

/** Prepares `database` as if the user had been through onboarding. */
export async function skipOnboarding(database: SqlDatabase): Promise<void> {
  const store = createStore();
  await loadDatabase(store, database);
  store.set(isOnboardingCompleteAtom, true);
}
