import { createNominatimPlaceSearchService } from '@/services/place-search/nominatimPlaceSearchService';

import {
  describeReference,
  listReferenceFiles,
  readReferenceFile,
  readReferenceJson,
} from './referenceFiles';

const RESPONSE_DIRECTORY = 'responses/nominatim';

function searchRecordedResponse(fileName: string) {
  const body = readReferenceFile(`${RESPONSE_DIRECTORY}/${fileName}`).toString();
  const service = createNominatimPlaceSearchService(async () => ({ status: 200, text: async () => body }));
  return service.searchPlaces('query', 'https://search.example');
}

describeReference('recorded Nominatim responses', RESPONSE_DIRECTORY, () => {
  // The adapter leaves its rate-limit timer pending.
  beforeEach(() => jest.useFakeTimers());

  it.each(listReferenceFiles(RESPONSE_DIRECTORY))(
    'reads the coordinates of every result in %s',
    async (fileName) => {
      const expected = readReferenceJson(`${RESPONSE_DIRECTORY}/${fileName}`).map(({ lat, lon }) => ({
        latitude: Number(lat),
        longitude: Number(lon),
      }));

      expect(await searchRecordedResponse(fileName)).toMatchObject(expected);
    },
  );

  it.each([
    ['search-lighthouse.json', 'Portland Head Light', 'Cape Elizabeth, Maine, United States'],
    ['search-no-country.json', 'Italia', ''],
    ['search-postcode-no-osm-id.json', 'Beverly Hills', 'California, United States'],
  ])('derives the name and region of %s', async (fileName, name, region) => {
    expect(await searchRecordedResponse(fileName)).toMatchObject([{ name, region }]);
  });

  it('keeps both results that share a name', async () => {
    const name = 'Palais Royal - Koninklijk Paleis';

    expect(await searchRecordedResponse('search-multiple-results.json')).toMatchObject([{ name }, { name }]);
  });
});
