import type { z } from 'zod';

import { SECOND_MS } from '@/domain/time/units';

import { rejectAfterTimeout } from '../clock/rejectAfterTimeout';

/** The part of the global `fetch` that the app uses. */
export type Fetch = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; headers: Pick<Headers, 'get'>; text(): Promise<string> }>;

/** The service answered with a status other than 200. */
export class HttpStatusError extends Error {
  /** Null unless the response has a `Retry-After` header with a positive number of seconds. */
  readonly retryAfterMs: number | null;

  constructor(url: string, { status, headers }: Awaited<ReturnType<Fetch>>) {
    super(`status of ${url} must be 200, received ${status}`);
    const retryAfterSeconds = Number(headers.get('Retry-After'));
    this.retryAfterMs = retryAfterSeconds > 0 ? retryAfterSeconds * SECOND_MS : null;
  }
}

export const REQUEST_TIMEOUT_MS = 8000;

/** Nominatim's usage policy requires a User-Agent that names the app. */
const REQUEST_HEADERS = {
  Accept: 'application/json',
  'User-Agent': 'Longlight/1.0 (sun planner for iOS and Android)',
};

/**
 * Requests `url` and validates its JSON body against `schema`. Rejects on a network error, a status other
 * than 200, a malformed body, or if the body has not been read within `REQUEST_TIMEOUT_MS`.
 */
export async function fetchJson<Body>(
  fetch: Fetch,
  url: string,
  query: Record<string, string>,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const controller = new AbortController();
  const readBody = async (): Promise<Body> => {
    const response = await fetch(`${url}?${new URLSearchParams(query)}`, {
      headers: REQUEST_HEADERS,
      signal: controller.signal,
    });
    if (response.status !== 200) throw new HttpStatusError(url, response);
    return schema.parse(JSON.parse(await response.text()));
  };

  return rejectAfterTimeout(readBody(), REQUEST_TIMEOUT_MS).catch((error: unknown) => {
    controller.abort();
    throw error;
  });
}
