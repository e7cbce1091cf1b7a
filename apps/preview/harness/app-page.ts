import type { Locale } from '@takeout/domain/account/user';
import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getJapanDate, getJapanTime } from '@takeout/domain/time/japan-time';
import type { InitialRoute } from '@takeout/mobile/dev/initial-route';
import { createI18n } from '@takeout/mobile/src/i18n/create-i18n';
import { writeStoredSession } from '@takeout/mobile/src/state/session/session-storage';
import type { SignedInClient } from '@takeout/server/test/support/test-server';
import type { BrowserContext, Page } from 'playwright-core';
import type { ApiServer } from './api-server';
import { createNetworkControls, type NetworkControls } from './network-controls';

const ACTION_TIMEOUT_MS = 30_000;

export interface DeviceOptions {
  language?: Locale;
  width?: number;
  height?: number;
  fontScale?: number;
}

export interface LaunchOptions {
  route?: InitialRoute;
  /** Starts at onboarding. */
  isFirstLaunch?: boolean;
  permission?: 'granted' | 'denied';
  /** Defaults to Shibuya. Null is a device that never gets a fix. */
  position?: Coordinates | null;
  /** The deep link that launches the app. */
  link?: string;
  /** Starts signed in as this client's user. */
  account?: SignedInClient;
}

/** One phone. */
export interface AppPage extends NetworkControls {
  page: Page;
  /** The app's strings in the phone's language: `t('retry')`, `t('tabs.Map', { ns: 'shell' })`. */
  t: ReturnType<typeof createI18n>['t'];
  /** Uncaught exceptions and React errors so far. */
  errors: Error[];
  /** Starts the app, or restarts it with the same storage, and waits for its first screen. */
  launch(options?: LaunchOptions): Promise<void>;
  close(): Promise<void>;
}

function buildQuery(api: ApiServer, options: DeviceOptions & LaunchOptions): URLSearchParams {
  const { position, route } = options;
  const now = api.clock.now();
  const parameters = {
    apiUrl: api.apiUrl,
    now: `${getJapanDate(now)} ${getJapanTime(now)}`,
    language: options.language,
    fontScale: options.fontScale?.toString(),
    onboarding: options.isFirstLaunch ? 'show' : 'skip',
    permission: options.permission,
    position: position === null ? 'none' : position && `${position.lat},${position.lng}`,
    route: route && JSON.stringify(route),
    link: options.link,
  };
  return new URLSearchParams(
    Object.entries(parameters).filter((entry): entry is [string, string] => entry[1] !== undefined),
  );
}

async function storeSession(page: Page, account: SignedInClient): Promise<void> {
  const { accessToken, refreshToken } = account;
  const user = (await account.get('/me')).json();
  const secureStorage = {
    getItem: async () => null,
    deleteItem: async () => undefined,
    setItem: (...entry: [string, string]) =>
      page.evaluate(([key, value]) => localStorage.setItem(key, value), entry),
  };
  await writeStoredSession(secureStorage, { accessToken, refreshToken, user });
}

/** Opens a page with empty storage. */
export async function createAppPage(
  browserContext: BrowserContext,
  previewUrl: string,
  api: ApiServer,
  device: DeviceOptions = {},
): Promise<AppPage> {
  const { language = 'en', width = 390, height = 844 } = device;
  const page = await browserContext.newPage();
  await page.setViewportSize({ width, height });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Storage belongs to an origin, so any file of the preview gives access to it.
  await page.goto(`${previewUrl}/metadata.json`);
  await page.evaluate(() => localStorage.clear());
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  page.on('console', (message) => {
    // Chromium also logs each failed request as an error, without arguments.
    if (message.type() === 'error' && message.args().length > 0)
      errors.push(new Error(message.text()));
  });

  return {
    page,
    t: createI18n(language).t,
    errors,
    ...createNetworkControls(page, api.apiUrl),
    async launch(options = {}) {
      if (options.account) await storeSession(page, options.account);
      await page.goto(`${previewUrl}/?${buildQuery(api, { ...device, language, ...options })}`);
      await page.locator('body.ready').waitFor();
    },
    close: () => page.close(),
  };
}
