import { HOUR_MS } from '../../time/units';
import { layOutTimeAxis } from '../timeAxis';

const WIDTH = 288;

function layOutTicks(
  isoInstant: string,
  hourCount: number,
  { timeZone = 'Europe/Lisbon', uses24HourClock = true, ...options } = {},
) {
  const startMs = Date.parse(isoInstant);
  const interval = { startMs, endMs: startMs + hourCount * HOUR_MS };
  return layOutTimeAxis({ interval, clockFormat: { timeZone, uses24HourClock }, ...options }, WIDTH);
}

function listTexts(ticks) {
  return ticks.map((tick) => tick.text);
}

describe('layOutTimeAxis', () => {
  it('labels a day from now at every sixth hour', () => {
    const ticks = layOutTicks('2027-10-12T18:15+01:00', 24, { startsNow: true });

    expect(listTexts(ticks)).toEqual(['Now', '00:00', '06:00', '12:00', '18:00']);
  });

  it('omits a round time that would overlap "Now"', () => {
    const ticks = layOutTicks('2027-10-12T17:30+01:00', 24, { startsNow: true });

    expect(listTexts(ticks)).toEqual(['Now', '00:00', '06:00', '12:00']);
  });

  it('shows the meridiem on whole hours of a 12-hour clock', () => {
    const ticks = layOutTicks('2027-10-12T18:15+01:00', 2, { uses24HourClock: false });

    expect(listTexts(ticks)).toEqual(['6:30', '7 PM', '7:30', '8 PM']);
  });

  it('uses round local times in a zone with a 45-minute offset', () => {
    const ticks = layOutTicks('2027-10-12T01:00+05:45', 24, { timeZone: 'Asia/Kathmandu' });

    expect(listTexts(ticks)).toEqual(['06:00', '12:00', '18:00', '00:00']);
  });

  it('puts 06:00 seven hours after midnight when the clocks go back', () => {
    const ticks = layOutTicks('2027-10-31T00:00+01:00', 24);

    expect(ticks[1]).toMatchObject({ text: '06:00', x: expect.closeTo((7 / 24) * WIDTH) });
  });

  it('moves the labels of two close events apart by equal distances', () => {
    const eventTimesMs = [Date.parse('2027-10-12T19:19+01:00'), Date.parse('2027-10-12T19:30+01:00')];

    const [start, end] = layOutTicks('2027-10-12T18:15+01:00', 2, { eventTimesMs });

    expect(start.labelX).toBeLessThan(start.x);
    expect(end.labelX - end.x).toBeCloseTo(start.x - start.labelX);
  });
});
