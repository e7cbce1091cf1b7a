import type { Locale } from '@takeout/domain/account/user';
import type { Listener, Unsubscribe } from './subscription';

/** The keychain or keystore. Keys consist of letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  /** Resolves to null for a value that is absent, unreadable or left by an earlier installation. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** The connectivity flag of the OS. It is a hint: it can stay false although requests succeed. */
export interface NetworkService {
  getIsConnected(): Promise<boolean>;
  subscribe(listener: Listener<boolean>): Unsubscribe;
}

export interface AppStateService {
  /** `listener` receives true on a return from the background, and false on entering it. */
  subscribe(listener: Listener<boolean>): Unsubscribe;
}

export interface DeviceLocale {
  /** The first supported language among the device's preferences, otherwise English. */
  getLocale(): Locale;
}

export interface SplashScreen {
  hide(): void;
}
