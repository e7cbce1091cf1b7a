import type { Page, Request, Route } from 'playwright-core';

/** Each `prefix` is the start of a method and path, such as "GET /listings". "" matches all. */
export interface NetworkControls {
  /** Cuts or restores the connection to the API. The app's own files load, as on a phone. */
  setOffline(isOffline: boolean): Promise<void>;
  /** Answers matching requests with a 500. */
  failRequests(prefix?: string): Promise<void>;
  /** Never answers matching requests. */
  holdRequests(prefix?: string): Promise<void>;
  /** Removes every fault that `failRequests`, `holdRequests` or `setOffline` added. */
  restoreRequests(): Promise<void>;
  /** Whether a request that is not held is still unanswered. */
  hasPendingRequests(): boolean;
}

export function createNetworkControls(page: Page, apiUrl: string): NetworkControls {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function interceptRequests(
    prefix: string,
    handle: (route: Route) => unknown,
  ): Promise<void> {
    await page.route(`${apiUrl}/**`, (route) => {
      const request = route.request();
      const isMatch = `${request.method()} ${new URL(request.url()).pathname}`.startsWith(prefix);
      return isMatch ? handle(route) : route.fallback();
    });
  }

  const restoreRequests = (): Promise<void> => page.unrouteAll({ behavior: 'ignoreErrors' });

  return {
    async setOffline(isOffline) {
      if (isOffline) await interceptRequests('', (route) => route.abort('internetdisconnected'));
      else await restoreRequests();
      const script = `
        Object.defineProperty(navigator, 'onLine', { value: ${!isOffline}, configurable: true });
        dispatchEvent(new Event('${isOffline ? 'offline' : 'online'}'));`;
      await page.addInitScript(script);
      await page.evaluate(script);
    },
    failRequests: (prefix = '') =>
      interceptRequests(prefix, (route) =>
        route.fulfill({
          status: 500,
          headers: { 'access-control-allow-origin': '*' },
          json: { error: { code: 'internal_error', message: 'Injected failure' } },
        }),
      ),
    holdRequests: (prefix = '') =>
      interceptRequests(prefix, (route) => pendingRequests.delete(route.request())),
    restoreRequests,
    hasPendingRequests: () => pendingRequests.size > 0,
  };
}
