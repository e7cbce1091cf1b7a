import { onTestFinished } from 'vitest';
import { createTestServer, type TestServerOptions } from './test-server';

/** Creates a test server that closes when the current test finishes. */
export async function setUpTestServer(options?: TestServerOptions) {
  const testServer = await createTestServer(options);
  onTestFinished(testServer.close);
  return testServer;
}
