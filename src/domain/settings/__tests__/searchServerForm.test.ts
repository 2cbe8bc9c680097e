import { searchServerFormSchema } from '../searchServerForm';
import { DEFAULT_SEARCH_SERVER_URL } from '../settings';

describe('searchServerFormSchema', () => {
  it.each([
    'https://geo.example.org',
    ' geo.example.org ',
    'HTTPS://Geo.Example.org/',
    'https://geo.example.org/search?q=oia',
  ])('reads %j as the same server', (serverUrl) => {
    expect(searchServerFormSchema.parse({ serverUrl })).toEqual({ serverUrl: 'https://geo.example.org' });
  });

  it('keeps a port and a path prefix', () => {
    expect(searchServerFormSchema.parse({ serverUrl: 'example.org:8443/nominatim/' }).serverUrl).toBe(
      'https://example.org:8443/nominatim',
    );
  });

  it('reads an empty field as the default server', () => {
    expect(searchServerFormSchema.parse({ serverUrl: ' ' }).serverUrl).toBe(DEFAULT_SEARCH_SERVER_URL);
  });

  it.each([
    ['my server', 'Enter a web address, such as search.example.org'],
    ['http://geo.example.org', 'The address must start with https://'],
  ])('refuses %j and names the cause', (serverUrl, expectedMessage) => {
    expect(searchServerFormSchema.safeParse({ serverUrl }).error.issues[0].message).toBe(expectedMessage);
  });
});
