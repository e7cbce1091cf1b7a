import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { closeGracefully } from '../../src/http/graceful-shutdown';
import { setUpTestServer } from '../support/set-up-test-server';

/** Starts a request that stays in progress until `finishRequest` is called. */
async function setUpPendingRequest() {
  const { server, listen } = await setUpTestServer();
  const events = new EventEmitter();
  server.get('/pending', async () => {
    events.emit('start');
    await once(events, 'finish');
    return 'finished';
  });
  const pendingResponse = fetch(`${await listen()}/pending`);
  await once(events, 'start');
  return { server, pendingResponse, finishRequest: () => events.emit('finish') };
}

it('answers a request in progress, then closes its keep-alive connection', async () => {
  const { server, pendingResponse, finishRequest } = await setUpPendingRequest();
  let isClosed = false;

  void closeGracefully(server, 60_000).then(() => (isClosed = true));
  await expect.poll(() => server.server.listening).toBe(false);
  finishRequest();

  expect(await (await pendingResponse).text()).toBe('finished');
  await expect.poll(() => isClosed).toBe(true);
});

it('drops a request that outlasts the timeout', async () => {
  const { server, pendingResponse } = await setUpPendingRequest();

  const closing = closeGracefully(server, 1);

  await expect(pendingResponse).rejects.toThrow('fetch failed');
  await closing;
});
