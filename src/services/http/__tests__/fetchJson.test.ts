import { z } from 'zod';

import { FAILURE_RESPONSES } from '../../../../dev/stand-ins/network/networkStandIn';
import { fetchJson } from '../fetchJson';

const sendRequest = (fetch) =>
  fetchJson(fetch, 'https://service.test/count', { q: 'São Jorge' }, z.object({ count: z.number() }));
const createFetch = ({ status, body }) =>
  jest.fn(async () => ({ status, headers: new Headers(), text: async () => body }));
const createPendingPromise = () => new Promise(() => {});

/** Sends the headers after 5 s and never completes the body. */
async function fetchStalledBody() {
  await new Promise((resolve) => setTimeout(resolve, 5000));
  return { status: 200, text: createPendingPromise };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('fetchJson', () => {
  const VALID_RESPONSE = { status: 200, body: '{"count":3}' };

  it('resolves to the validated body', async () => {
    expect(await sendRequest(createFetch(VALID_RESPONSE))).toEqual({ count: 3 });
  });

  it('encodes the query', async () => {
    const fetch = createFetch(VALID_RESPONSE);

    await sendRequest(fetch);

    expect(fetch).toHaveBeenCalledWith('https://service.test/count?q=S%C3%A3o+Jorge', expect.anything());
  });

  it.each(Object.entries(FAILURE_RESPONSES))('rejects the response "%s"', async (_name, response) => {
    await expect(sendRequest(createFetch(response))).rejects.toThrow();
  });

  it('rejects a valid body with an error status', async () => {
    await expect(sendRequest(createFetch({ ...VALID_RESPONSE, status: 503 }))).rejects.toThrow(
      'received 503',
    );
  });

  it.each([
    [{ 'Retry-After': '120' }, 120_000],
    [{ 'Retry-After': 'Tue, 12 Oct 2027 18:00:00 GMT' }, null],
    [{}, null],
  ])('rejects a rate limit with the headers %j with a retryAfterMs of %s', async (headers, expectedMs) => {
    const request = sendRequest(async () => new Response(null, { status: 429, headers }));

    await expect(request).rejects.toHaveProperty('retryAfterMs', expectedMs);
  });

  describe.each([
    ['no response', createPendingPromise],
    ['a stalled body', fetchStalledBody],
  ])('with %s', (_name, fetchImplementation) => {
    async function runRequestFor(durationMs) {
      const fetch = jest.fn(fetchImplementation);
      let isRejected = false;
      sendRequest(fetch).catch(() => (isRejected = true));
      await jest.advanceTimersByTimeAsync(durationMs);
      const [, { signal }] = fetch.mock.lastCall;
      return { isRejected, isAborted: signal.aborted };
    }

    it('waits until just before 8 s', async () => {
      expect(await runRequestFor(7999)).toEqual({ isRejected: false, isAborted: false });
    });

    it('rejects and aborts at 8 s', async () => {
      expect(await runRequestFor(8000)).toEqual({ isRejected: true, isAborted: true });
    });
  });
});
