import type { Coordinates } from '@takeout/domain/geo/coordinates';
import type { Listener, Unsubscribe } from './subscription';

type ToastKind = 'success' | 'error' | 'info';

export interface Toast {
  /** Shows one short line, also to screen readers. `kind` defaults to "info". */
  show(message: string, kind?: ToastKind): void;
}

export type HapticEffect = 'light' | 'selection' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface ShareContent {
  title: string;
  url: string;
}

export interface ShareService {
  /** Opens the share sheet. Also resolves when the user dismisses it. */
  share(content: ShareContent): Promise<void>;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Alerts {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export interface LinkingService {
  /** Rejects when no app handles `url`, such as a `tel:` URL on a tablet. */
  openUrl(url: string): Promise<void>;
  /** Opens walking directions in the maps app of the OS. Rejects like `openUrl`. */
  openDirections(destination: Coordinates): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the links that are opened while the app runs. */
  subscribe(listener: Listener<string>): Unsubscribe;
}
