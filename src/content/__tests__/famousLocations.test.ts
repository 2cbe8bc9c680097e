import uniq from 'lodash/uniq';

import { addTimeZone, coordinatesSchema, MAX_LOCATION_NAME_LENGTH } from '@/domain/location/location';
import { getUtcOffsetMinutes, isSupportedTimeZone } from '@/domain/time/timeZone';

import { FAMOUS_LOCATIONS } from '../famous-locations';

function listMonthlyOffsets(timeZone) {
  return Array.from({ length: 12 }, (_, monthIndex) =>
    getUtcOffsetMinutes(Date.UTC(2027, monthIndex, 15), timeZone),
  );
}

describe('famous locations', () => {
  it('has 30 entries', () => {
    expect(FAMOUS_LOCATIONS).toHaveLength(30);
  });

  it('has unique ids', () => {
    const ids = FAMOUS_LOCATIONS.map(({ id }) => id);

    expect(ids).toEqual(uniq(ids));
  });

  it('covers the six inhabited continents', () => {
    expect(uniq(FAMOUS_LOCATIONS.map(({ continent }) => continent))).toHaveLength(6);
  });

  it('has only names that fit a spot', () => {
    expect(FAMOUS_LOCATIONS.filter(({ name }) => name.length > MAX_LOCATION_NAME_LENGTH)).toEqual([]);
  });

  it('has only valid coordinates', () => {
    expect(FAMOUS_LOCATIONS.filter((location) => !coordinatesSchema.safeParse(location).success)).toEqual([]);
  });

  it('has only supported zone names', () => {
    expect(FAMOUS_LOCATIONS.filter(({ timeZone }) => !isSupportedTimeZone(timeZone))).toEqual([]);
  });

  it.each(FAMOUS_LOCATIONS)('gives $id a zone whose offsets match its coordinates all year', (location) => {
    expect(listMonthlyOffsets(location.timeZone)).toEqual(listMonthlyOffsets(addTimeZone(location).timeZone));
  });
});
