import type { Clock } from '@/services/clock/Clock';
import type { Fetch } from '@/services/http/fetchJson';

import { getVariedWeather, type WeatherPattern } from '../../sample-data/weatherPatterns';
import { buildForecastBody } from './buildForecastBody';
import { buildPlaceSearchBody } from './buildPlaceSearchBody';
import { buildSunTimesBody } from './buildSunTimesBody';

export type ServiceName = 'weather' | 'sunTimes' | 'placeSearch';

export interface CannedResponse {
  status: number;
  body: string;
}

export const FAILURE_RESPONSES = {
  refusal: { status: 403, body: '<html><body>Access blocked</body></html>' },
  rateLimit: { status: 429, body: '{"error":true,"reason":"Too many requests"}' },
  serverError: { status: 500, body: '{"error":true,"reason":"Internal error"}' },
  html: { status: 200, body: '<html><body>Sign in to this network</body></html>' },
  truncatedJson: { status: 200, body: '{"latitude":38.7,"hourly":{"time":[1823295600,' },
  unexpectedJson: { status: 200, body: '{"status":"OK"}' },
} satisfies Record<string, CannedResponse>;

/** `stalled-body` sends status 200 and never completes the body. */
export type ServiceBehavior = 'ok' | 'network-error' | 'no-response' | 'stalled-body' | CannedResponse;

/** Every way in which a request can fail. */
export const FAILURE_BEHAVIORS: Record<string, ServiceBehavior> = {
  ...FAILURE_RESPONSES,
  networkError: 'network-error',
  noResponse: 'no-response',
  stalledBody: 'stalled-body',
};

/** A `fetch` that answers as the three web services do, so that the real adapters run without a network. */
export interface NetworkStandIn {
  fetch: Fetch;
  isOnline: boolean;
  latencyMs: number;
  behaviors: Record<ServiceName, ServiceBehavior>;
  weatherPattern: WeatherPattern;
  requests: { serviceName: ServiceName; url: URL; headers: Record<string, string> }[];
}

function getServiceName({ pathname }: URL): ServiceName {
  if (pathname === '/v1/forecast') return 'weather';
  if (pathname === '/v2') return 'sunTimes';
  if (pathname.endsWith('/search')) return 'placeSearch';
  throw new Error(`pathname must belong to a known service, received ${pathname}`);
}

export function createNetworkStandIn(clock: Clock): NetworkStandIn {
  const bodyBuilders: Record<ServiceName, (query: URLSearchParams) => unknown> = {
    weather: (query) => buildForecastBody(query, clock.getNowMs(), standIn.weatherPattern),
    sunTimes: buildSunTimesBody,
    placeSearch: buildPlaceSearchBody,
  };

  const standIn: NetworkStandIn = {
    isOnline: true,
    latencyMs: 0,
    behaviors: { weather: 'ok', sunTimes: 'ok', placeSearch: 'ok' },
    weatherPattern: getVariedWeather,
    requests: [],

    async fetch(urlText, { headers }) {
      const url = new URL(urlText);
      const serviceName = getServiceName(url);
      standIn.requests.push({ serviceName, url, headers });

      const behavior = standIn.isOnline ? standIn.behaviors[serviceName] : 'network-error';
      if (behavior === 'network-error') throw new TypeError('fetch failed');
      if (behavior === 'no-response') return new Promise(() => {});
      if (behavior === 'stalled-body')
        return { status: 200, headers: new Headers(), text: () => new Promise(() => {}) };

      const response =
        behavior === 'ok'
          ? { status: 200, body: JSON.stringify(bodyBuilders[serviceName](url.searchParams)) }
          : behavior;
      if (standIn.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, standIn.latencyMs));
      return { status: response.status, headers: new Headers(), text: async () => response.body };
    },
  };
  return standIn;
}
