import { createHttpClient } from '../../../src/services/api/http-client';
import { NetworkError } from '../../../src/services/api/network-error';

const REQUEST = { method: 'GET', path: '/listings' } as const;
const UPLOAD = {
  method: 'PUT',
  path: '/photo',
  image: { bytes: new ArrayBuffer(1), contentType: 'image/jpeg' },
} as const;

const respondOk = async () => new Response('{"ok":true}');
const respondWith = (status: number) => async () => new Response('<html>', { status });
const failConnection = () => Promise.reject(new TypeError('Network request failed'));
const stallHeaders = () => new Promise<Response>(() => undefined);
const stallBody = async () => new Response(new ReadableStream());

function setUp(...attempts: (() => Promise<Response>)[]) {
  const fetch = jest.fn();
  for (const attempt of attempts) fetch.mockImplementationOnce(attempt);
  return { fetch, send: createHttpClient({ apiUrl: 'https://api.takeout.test', fetch }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['a network error', failConnection],
  ['a 502', respondWith(502)],
  ['a 503', respondWith(503)],
  ['a 504', respondWith(504)],
])('retries after %s', async (_, failure) => {
  const { send } = setUp(failure, respondOk);

  await expect(send(REQUEST)).resolves.toEqual({ ok: true });
});

it.each([400, 404, 429, 500])('does not retry after a %i', async (status) => {
  const { send, fetch } = setUp(respondWith(status), respondOk);

  await expect(send(REQUEST)).rejects.toMatchObject({ name: 'ApiError' });
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('retries only once', async () => {
  const { send } = setUp(failConnection, failConnection, respondOk);

  await expect(send(REQUEST)).rejects.toBeInstanceOf(NetworkError);
});

it.each([
  ['stalled headers', 8000, REQUEST, stallHeaders],
  ['a stalled body', 8000, REQUEST, stallBody],
  ['a stalled upload', 60_000, UPLOAD, stallHeaders],
])('aborts and retries %s after %i ms', async (_, timeoutMs, request, stall) => {
  const { send, fetch } = setUp(stall, respondOk);
  const result = send(request);
  const { signal } = fetch.mock.calls[0][1];

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(signal.aborted).toBe(true);
  await expect(result).resolves.toEqual({ ok: true });
});

it('does not retry a request that the caller cancels', async () => {
  const { send, fetch } = setUp(stallHeaders, respondOk);
  const controller = new AbortController();
  const result = send({ ...REQUEST, signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow('GET /listings was cancelled');
  expect(fetch).toHaveBeenCalledTimes(1);
});

it("reads a proxy's 413 page as a refusal of the size", async () => {
  const { send } = setUp(respondWith(413));

  await expect(send(UPLOAD)).rejects.toMatchObject({ code: 'payload_too_large' });
});

it('encodes query values and omits undefined ones', async () => {
  const { send, fetch } = setUp(respondOk);

  await send({ ...REQUEST, query: { q: 'a&b=丼', cursor: undefined } });

  expect(fetch.mock.calls[0][0]).toBe('https://api.takeout.test/listings?q=a%26b%3D%E4%B8%BC');
});
