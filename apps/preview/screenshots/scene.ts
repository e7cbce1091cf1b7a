import type { Locale } from '@takeout/domain/account/user';
import type { Listing } from '@takeout/domain/listing/listing';
import type { SignedInClient } from '@takeout/server/test/support/test-server';
import type { ApiServer } from '../harness/api-server';
import type { AppPage, LaunchOptions } from '../harness/app-page';

export interface SceneContext extends AppPage {
  api: ApiServer;
  language: Locale;
  /** A new user for each capture, or the one that `signIn` names. Signed in only with `signIn`. */
  account: SignedInClient;
  /** Waits until requests have finished and the screen has stopped changing. */
  waitUntilIdle(): Promise<void>;
}

/** One screen in one state. Each file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene extends Omit<LaunchOptions, 'account'> {
  name: string;
  /** Also captured at 320 points wide and with 200% text. */
  isMain?: boolean;
  /** Replaces the phone's height, to show the whole of a scrolling screen. */
  height?: number;
  /** True signs in a new user, and an email address signs in that user. */
  signIn?: true | string;
  /** Builds listings that belong to the new user. They are deleted after the capture. */
  buildListings?(): Listing[];
  /** Runs before the app starts. May return options that depend on what it created. */
  prepare?(context: SceneContext): Promise<LaunchOptions | undefined> | Promise<void>;
  /** Runs on the first screen, and leaves the app in the state to capture. */
  run?(context: SceneContext): Promise<unknown>;
}
