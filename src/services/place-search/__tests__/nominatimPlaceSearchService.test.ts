import { createClockStandIn } from '../../../../dev/stand-ins/clockStandIn';
import { createNetworkStandIn, FAILURE_RESPONSES } from '../../../../dev/stand-ins/network/networkStandIn';
import { createNominatimPlaceSearchService } from '../nominatimPlaceSearchService';

describe('Nominatim place search', () => {
  let network;
  let service;

  const searchPlaces = (query: string) => service.searchPlaces(query, 'https://search.example/nominatim');

  function respondWithResult(fields) {
    const result = { lat: '1.5', lon: '-2.5', display_name: 'Harbour, Coast, Country', ...fields };
    network.behaviors.placeSearch = { status: 200, body: JSON.stringify([result]) };
  }

  beforeEach(() => {
    jest.useFakeTimers();
    network = createNetworkStandIn(createClockStandIn());
    service = createNominatimPlaceSearchService(network.fetch);
  });

  it('requests the documented URL on the given server', async () => {
    await searchPlaces('Reine');

    expect(network.requests[0].url.href).toBe(
      'https://search.example/nominatim/search?q=Reine&format=jsonv2&addressdetails=1&limit=10&accept-language=en',
    );
  });

  it('names the app in the User-Agent', async () => {
    await searchPlaces('Reine');

    expect(network.requests[0].headers['User-Agent']).toMatch(/^Longlight\//);
  });

  it('sends URL syntax in a query as text', async () => {
    const query = 'B&B &limit=1#top ?/ 100% +東京';

    await searchPlaces(query);

    expect(network.requests[0].url.searchParams.get('q')).toBe(query);
  });

  it.each([
    [999, 1],
    [1999, 2],
    [2000, 3],
  ])('has sent, %d ms after three concurrent searches, %d of them', async (elapsedMs, expectedCount) => {
    ['Reine', 'Oia', 'Porto'].forEach(searchPlaces);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(network.requests).toHaveLength(expectedCount);
  });

  it('maps a result to its name, region and numeric coordinates', async () => {
    expect(await searchPlaces('Reine')).toEqual([
      { name: 'Reine', region: 'Nordland, Norway', latitude: 67.9325, longitude: 13.0887 },
    ]);
  });

  it('falls back to the first part of display_name for an empty name', async () => {
    respondWithResult({ name: '' });

    expect(await searchPlaces('harbour')).toMatchObject([{ name: 'Harbour', region: '' }]);
  });

  it('truncates a name to 60 characters', async () => {
    respondWithResult({ name: 'a'.repeat(85) });

    expect(await searchPlaces('a')).toMatchObject([{ name: `${'a'.repeat(59)}…` }]);
  });

  it.each(['', '91'])('rejects a result with latitude %j', async (lat) => {
    respondWithResult({ lat });

    await expect(searchPlaces('harbour')).rejects.toThrow();
  });

  it.each(Object.entries(FAILURE_RESPONSES))('rejects the %s response', async (_name, response) => {
    network.behaviors.placeSearch = response;

    await expect(searchPlaces('Reine')).rejects.toThrow();
  });

  it('rejects after 8 s without a response', async () => {
    network.behaviors.placeSearch = 'no-response';

    const assertion = expect(searchPlaces('Reine')).rejects.toThrow('timeoutMs 8000');
    await jest.advanceTimersByTimeAsync(8000);

    await assertion;
  });
});
