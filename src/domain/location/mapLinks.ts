import type { Coordinates } from './coordinates';

const LINK_PATTERN = /\b(?:https?:\/\/|geo:|www\.|maps\.)\S.*/i;

/** Services that write latitude first. Some others use the same parameter names in the opposite order. */
const SUPPORTED_LINK_PATTERN =
  /^geo:|^(?:https?:\/\/)?(?:\w+\.)?(?:google|apple|openstreetmap|osm|bing|waze)\./i;

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}(?:,|%2C)(?:[+ ]|%20)*${DEGREES}(?=$|[&#/?,;(\s])`;

/** Each captures latitude, then longitude. A marker has priority over the centre of the view. */
const COORDINATE_PATTERNS = [
  // Markers: Google place, OpenStreetMap, then query parameters and path segments.
  `!8m2!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  // `geo:0,0?q=…` is a search, whose zeros are a placeholder.
  String.raw`^geo:(?!0,0\?)${PAIR}`,
  // Centres: Apple and Waze, Google, OpenStreetMap, Bing.
  `[?&](?:ll|center)=${PAIR}`,
  `/@${PAIR}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
  `[?&]cp=${DEGREES}(?:~|%7E)${DEGREES}`,
].map((source) => new RegExp(source, 'i'));

/** Returns the web link or `geo:` URI in `text`, up to the end of its line, or null if there is none. */
export function findLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[0] ?? null;
}

/** Returns the coordinates written in `link`, without range checks. The link is never opened. */
export function readLinkCoordinates(link: string): Coordinates | null {
  if (!SUPPORTED_LINK_PATTERN.test(link)) return null;
  const match = COORDINATE_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? { latitude: Number(match[1]), longitude: Number(match[2]) } : null;
}
