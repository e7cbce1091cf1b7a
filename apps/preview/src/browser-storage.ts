import { createSqlJsDatabase } from '@takeout/mobile/dev/sql-js-database';
import type { SecureStorage } from '@takeout/mobile/src/services/device';
import type { SqlDatabase } from '@takeout/mobile/src/services/sql-database';
import initSqlJs from 'sql.js';

const DATABASE_KEY = 'database';

/** Keeps the database file in `localStorage`, one character for each byte. */
export async function createBrowserDatabase(): Promise<SqlDatabase> {
  const storedText = localStorage.getItem(DATABASE_KEY) ?? '';
  return createSqlJsDatabase(await initSqlJs({ locateFile: () => '/sqlite.wasm' }), {
    initialBytes: Uint8Array.from(storedText, (character) => character.charCodeAt(0)),
    onCommit(bytes) {
      const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      localStorage.setItem(DATABASE_KEY, text);
    },
  });
}

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
