import type { Database } from '../../database/database';

export const loadBundledGazetteer: (database: Database) => Promise<void> = async () => undefined;
