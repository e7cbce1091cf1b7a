import { expect, onTestFinished } from 'vitest';
import { startApiServer } from '../../harness/api-server';
import { createAppPage, type DeviceOptions, type LaunchOptions } from '../../harness/app-page';
import { startPreviewHost } from '../../harness/preview-host';

/** Starts the real server on an empty database, and Chromium. Both close when the test finishes. */
export async function setUpBrowserTest() {
  const api = await startApiServer();
  onTestFinished(api.close);
  const host = await startPreviewHost();
  onTestFinished(host.close);

  /** Launches the app on a new phone. An uncaught error on it fails the test. */
  async function openApp(options: DeviceOptions & LaunchOptions = {}) {
    const app = await createAppPage(await host.createContext(), host.previewUrl, api, options);
    onTestFinished(() => expect(app.errors).toEqual([]));
    await app.launch(options);
    return app;
  }

  return { api, openApp };
}
