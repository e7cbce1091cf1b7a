import { randomUUID } from 'node:crypto';
import { insertListings } from '@takeout/server/dev/insert-listings';
import type { BrowserContext } from 'playwright-core';
import type { ApiServer } from '../harness/api-server';
import { createAppPage } from '../harness/app-page';
import type { Scene, SceneContext } from './scene';
import type { Device } from './variants';
import { waitUntilIdle } from './wait-until-idle';

export interface CaptureEnvironment {
  /** Shared by all captures, so that the preview's files are loaded and compiled once. */
  browserContext: BrowserContext;
  previewUrl: string;
  api: ApiServer;
}

export interface Capture {
  /** A PNG for each variant's name. After a failure, it shows where the scene stopped. */
  images: Map<string, Buffer>;
  errors: unknown[];
}

async function playScene(scene: Scene, context: SceneContext): Promise<void> {
  const { api, account } = context;
  const listings = (scene.buildListings?.() ?? []).map((listing) => ({
    ...listing,
    ownerId: account.user.id,
  }));
  if (listings.length > 0) await insertListings(api.database, listings, api.clock.now());

  const preparedOptions = await scene.prepare?.(context);
  await context.launch({
    ...scene,
    account: scene.signIn ? account : undefined,
    ...preparedOptions,
  });
  await scene.run?.(context);
  // The pointer would otherwise leave a hover state that a phone does not have.
  await context.page.mouse.move(0, 0);
}

export async function captureScene(
  { browserContext, previewUrl, api }: CaptureEnvironment,
  scene: Scene,
  device: Device,
): Promise<Capture> {
  const existingEmail = typeof scene.signIn === 'string' ? scene.signIn : undefined;
  const account = await api.signIn(existingEmail ?? `aki.${randomUUID().slice(0, 4)}@example.com`);
  const app = await createAppPage(browserContext, previewUrl, api, {
    ...device,
    height: scene.height ?? device.height,
  });
  const context = {
    ...app,
    api,
    account,
    language: device.language,
    waitUntilIdle: () => waitUntilIdle(app),
  };

  const errors: unknown[] = app.errors;
  // The app can miss a change of colour scheme while it renders, so it starts in the first one.
  await app.page.emulateMedia({ colorScheme: device.variants[0]?.colorScheme });
  await playScene(scene, context).catch((error: unknown) => errors.push(error));
  const images = new Map<string, Buffer>();
  for (const { name, colorScheme } of device.variants) {
    await app.page.emulateMedia({ colorScheme });
    // Chromium reports the change with its next frame.
    await app.page.evaluate(() => new Promise(requestAnimationFrame));
    await waitUntilIdle(app);
    images.set(name, await app.page.screenshot({ animations: 'disabled' }));
  }
  await app.close();
  if (!existingEmail) await account.delete('/me');
  return { images, errors };
}
