import * as fc from 'fast-check';

import { coordinatesArbitrary, PROPERTY_SEED } from '../../../../test/support/arbitraries';
import { formatCoordinates } from '../coordinates';
import { parseCoordinates } from '../parseCoordinates';

function expectCoordinates(text: string, latitude: number, longitude: number) {
  expect(parseCoordinates(text)).toEqual({
    status: 'valid',
    coordinates: { latitude: expect.closeTo(latitude, 3), longitude: expect.closeTo(longitude, 3) },
  });
}

describe('parseCoordinates', () => {
  it.each([
    '38.716, -9.131',
    '38.716,-9.131',
    '38.716 -9.131',
    '38.716/-9.131',
    '+38.716; -9.131',
    '38,716 -9,131',
    '38,716, -9,131',
    '38,716,-9,131',
    '38.716°, -9.131°',
  ])('reads decimal degrees: %s', (text) => expectCoordinates(text, 38.716, -9.131));

  it.each([
    `38°42'58"N 9°07'52"W`,
    `38° 42' 57.6" N, 9° 7' 51,6" W`,
    `38°42'58"N9°07'52"W`,
    `38°42'58", -9°07'52"`,
    '38 42 58 N 9 07 52 W',
    '38:42:58N 9:07:52W',
    `38 deg 42' 58" N, 9 deg 7' 52" W`,
  ])('reads degrees, minutes and seconds: %s', (text) => expectCoordinates(text, 38.716, -9.131));

  it.each([`N 38° 42.960' W 009° 07.860'`, 'N38 42.960 W9 07.860', '38 42.96, -9 7.86'])(
    'reads decimal minutes: %s',
    (text) => expectCoordinates(text, 38.716, -9.131),
  );

  it.each([
    '38.716N 9.131W',
    '38.716n9.131w',
    'n38.716 w9.131',
    'N38.716W9.131',
    '9.131 W, 38.716 N',
    '38.716, 9.131 W',
    '38.716 North, 9.131 west',
  ])('reads hemispheres in any position, order and case: %s', (text) =>
    expectCoordinates(text, 38.716, -9.131),
  );

  it.each([
    '38°42′58″N 9°07′52″W',
    '38º42’58”N 9º07’52”W',
    `38˚42'58''N 9˚07'52''W`,
    '38.716, −9.131',
    '38.716, –9.131',
    '３８．７１６，－９．１３１',
    '\u200E38.716,\u00A0-9.131\n',
  ])('reads typographic variants: %j', (text) => expectCoordinates(text, 38.716, -9.131));

  it.each([
    '(38.716, -9.131)',
    '[38.716,-9.131]',
    '“38.716, -9.131”',
    'Latitude: 38.716, Longitude: -9.131',
    '{lng: -9.131, lat: 38.716}',
  ])('reads brackets, quotes and labels: %s', (text) => expectCoordinates(text, 38.716, -9.131));

  it.each([
    'geo:38.716,-9.131',
    'geo:38.716,-9.131,80;u=35',
    'geo:0,0?q=38.716,-9.131(Viewpoint)',
    'https://www.google.com/maps/@38.716,-9.131,15z',
    'https://www.google.com/maps/search/?api=1&query=38.716%2C-9.131',
    'https://www.google.pt/maps/search/38.716,+-9.131?entry=tts',
    'https://maps.apple.com/?ll=38.716,-9.131&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=38.716,-9.131',
    'https://www.openstreetmap.org/#map=17/38.716/-9.131',
    'https://www.bing.com/maps?cp=38.716~-9.131&lvl=16',
    'Meet here: maps.google.com/?q=38.716,-9.131 at six',
  ])('reads a map link: %s', (text) => expectCoordinates(text, 38.716, -9.131));

  it.each([
    'https://www.google.com/maps/place/Viewpoint/@38.5,-9.5,12z/data=!4m6!3m5!8m2!3d38.716!4d-9.131',
    'https://www.openstreetmap.org/?mlat=38.716&mlon=-9.131#map=12/38.5/-9.5',
  ])('prefers the marker of a link to the centre of its view: %s', (text) =>
    expectCoordinates(text, 38.716, -9.131),
  );

  it.each([
    ['51, 0', 51, 0],
    ['38 9.5', 38, 9.5],
    ['46,59 7,91', 46.59, 7.91],
    ['-90, 180', -90, 180],
    [`-0°30', -0°15'`, -0.5, -0.25],
    ['46 35 24 7 54 36', 46.59, 7.91],
  ])('reads %s as %d, %d', expectCoordinates);

  it('reads the output of formatCoordinates', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, (coordinates) =>
        expectCoordinates(formatCoordinates(coordinates), coordinates.latitude, coordinates.longitude),
      ),
      { seed: PROPERTY_SEED },
    );
  });

  it.each([
    ['91, 10', 'Latitude must be between −90 and 90'],
    ['geo:91,10', 'Latitude must be between −90 and 90'],
    ['38.7, -181', 'Longitude must be between −180 and 180'],
    [`38°61'N 9°07'W`, 'Minutes and seconds must be below 60'],
    ['38.716 N, -9.131 W', 'either a minus sign or a letter'],
    ['38.716 N, 9.131 S', 'One value must be north or south'],
    ['38,7,9', 'where the latitude ends'],
    ['38.716', 'only one value'],
    ['38,7', 'only one value'],
    ['38.716, -9.131, 80', 'Couldn’t read these coordinates'],
    ['38.716-9.131', 'Couldn’t read these coordinates'],
    ['38.716 N 9.131 O', 'Couldn’t read these coordinates'],
    ['Home 38.716, -9.131', 'Couldn’t read these coordinates'],
    ['https://maps.app.goo.gl/AbC123', 'Couldn’t find coordinates in this link'],
    ['geo:0,0?q=Lisbon', 'Couldn’t find coordinates in this link'],
    ['https://maps.google.com/?q=12,+5th+Avenue', 'Couldn’t find coordinates in this link'],
    ['https://yandex.com/maps/?ll=-9.131,38.716', 'Couldn’t find coordinates in this link'],
  ])('rejects %s and names the cause', (text, expectedMessage) => {
    expect(parseCoordinates(text)).toEqual({
      status: 'invalid',
      message: expect.stringContaining(expectedMessage),
    });
  });

  it.each([
    '',
    'Lisbon',
    'Essen',
    '90210',
    '1100-341',
    '114 55',
    '00-950',
    '01.310-100',
    'N1 1EN',
    'W1S 2ES',
    'N2E 1S5',
    '12/3',
    '10 Downing Street',
    '350 5th Ave, 10118',
    '10 E 42',
    'Highway 1, km 23.5',
  ])('does not treat %j as coordinates', (text) => {
    expect(parseCoordinates(text)).toEqual({ status: 'not-coordinates' });
  });
});
