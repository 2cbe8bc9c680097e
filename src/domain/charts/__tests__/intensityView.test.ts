import { LISBON, LISBON_EVENING } from '../../../../dev/sample-data/locations';
import { createChartTimeline } from '../../../../test/support/createChartTimeline';
import { selectDefaultRangeHours } from '../intensityView';

// First light is at 06:14, sunset at 19:03, and night begins at 20:31.
describe('selectDefaultRangeHours', () => {
  it.each([
    ['03:00', 6],
    ['07:00', 2],
    ['11:00', 24],
    ['15:00', 6],
    ['18:15', 2],
    ['23:00', 24],
  ])('selects, at %s in Lisbon, %d h', (isoTime, expectedHours) => {
    const timeline = createChartTimeline(LISBON, `2027-10-12T${isoTime}+01:00`);

    expect(selectDefaultRangeHours(timeline, null)).toBe(expectedHours);
  });

  it('selects 24 h at dusk for an anchor at noon', () => {
    const anchorMs = Date.parse('2027-10-13T13:00+01:00');

    expect(selectDefaultRangeHours(createChartTimeline(LISBON, LISBON_EVENING), anchorMs)).toBe(24);
  });
});
