import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';
import { createNativeDatabase } from '../../src/native/database';
import { nativeSecureStorage } from '../../src/native/secure-storage';

const mockKeychain = new Map();
const mockFileNames = new Set();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn((_directory, name) => ({
    exists: mockFileNames.has(name),
    create: () => mockFileNames.add(name),
  })),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

describe('secure storage', () => {
  beforeEach(() => nativeSecureStorage.setItem('session', 'token'));

  it('reads a stored value', async () => {
    expect(await nativeSecureStorage.getItem('session')).toBe('token');
  });

  it('reads null after a deletion', async () => {
    await nativeSecureStorage.deleteItem('session');

    expect(await nativeSecureStorage.getItem('session')).toBeNull();
  });

  it('ignores a keychain value that outlived an iOS reinstall', async () => {
    mockFileNames.clear();

    expect(await nativeSecureStorage.getItem('session')).toBeNull();
  });

  it('reads null when Android cannot decrypt the value', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));

    expect(await nativeSecureStorage.getItem('session')).toBeNull();
  });
});

describe('database', () => {
  const library = jest.mocked(SQLite);
  const ROWS = [{ id: 1 }];

  function createConnection() {
    return { runAsync: jest.fn(), getAllAsync: async () => ROWS, closeAsync: jest.fn() };
  }

  it('runs a transaction on one connection', async () => {
    const connection = createConnection();
    library.openDatabaseAsync.mockResolvedValueOnce(connection);

    await createNativeDatabase().runTransaction((transaction) =>
      transaction.execute('DELETE FROM entries WHERE id = ?', [1]),
    );

    expect(connection.runAsync.mock.calls).toEqual([
      ['BEGIN', []],
      ['DELETE FROM entries WHERE id = ?', [1]],
      ['COMMIT', []],
    ]);
  });

  it('closes the database before deleting its file', async () => {
    const connection = createConnection();
    library.openDatabaseAsync.mockResolvedValueOnce(connection);
    library.deleteDatabaseAsync.mockImplementationOnce(async () => {
      if (connection.closeAsync.mock.calls.length === 0) throw new Error('Database is open');
    });
    const database = createNativeDatabase();
    await database.query('SELECT 1');

    await expect(database.reset()).resolves.toBeUndefined();
  });

  it('recovers by a reset from a file that cannot be opened', async () => {
    library.openDatabaseAsync
      .mockRejectedValueOnce(new Error('file is not a database'))
      .mockResolvedValueOnce(createConnection());
    const database = createNativeDatabase();
    await expect(database.query('SELECT 1')).rejects.toThrow('not a database');

    await database.reset();

    expect(await database.query('SELECT 1')).toEqual(ROWS);
  });
});
