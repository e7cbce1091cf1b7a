import type { AppStateService, NetworkService, SecureStorage } from '../src/services/device';
import { createEmitter } from './emitter';

export function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

export interface FakeNetwork extends NetworkService {
  /** Changes only the flag of the OS. Whether requests succeed is up to `fetch`. */
  setIsConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  let isConnected = true;
  const changes = createEmitter<boolean>();
  return {
    getIsConnected: async () => isConnected,
    subscribe: changes.subscribe,
    setIsConnected(newIsConnected) {
      isConnected = newIsConnected;
      changes.emit(isConnected);
    },
  };
}

export interface FakeAppState extends AppStateService {
  setIsForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const changes = createEmitter<boolean>();
  return { subscribe: changes.subscribe, setIsForeground: changes.emit };
}
