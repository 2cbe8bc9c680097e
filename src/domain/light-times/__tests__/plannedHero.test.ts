import { LISBON, NORTH_POLE, REINE, SVALBARD } from '../../../../dev/sample-data/locations';
import { createLightDay } from '../../../../test/support/createLightDay';
import { buildPlannedHero } from '../plannedHero';

// Expected times are from astronomy-engine.

function buildHero(location, isoDate, half = 'evening') {
  return buildPlannedHero(createLightDay(location, isoDate), half);
}

function listRingTexts(hero) {
  return hero.rings.map(({ label, time, reading }) => `${label} ${time.value}, ${reading.spokenText}`);
}

describe('buildPlannedHero', () => {
  it.each([
    ['Evening golden hour', '18:27', 'until 19:19', LISBON, '2027-10-12', 'evening'],
    ['Morning golden hour', '07:26', 'until 08:18', LISBON, '2027-10-12', 'morning'],
    ['Overnight golden hour', '22:29', 'until 03:50 (+1 day)', REINE, '2027-06-21', 'evening'],
    ['Overnight golden hour', '22:29', 'on 21 Jun, until 03:50', REINE, '2027-06-22', 'morning'],
    ['Midday golden hour', '10:06', 'until 14:05', REINE, '2027-12-21', 'evening'],
    ['Midday blue hour', '11:14', 'until 13:10', SVALBARD, '2028-01-31', 'evening'],
    ['Golden hour lasts', '25 days', 'from 10 Mar to 5 Apr', NORTH_POLE, '2027-03-25', 'evening'],
    ['Next golden hour', '3 Aug', 'at 00:24', SVALBARD, '2027-06-21', 'evening'],
  ])('has the headline "%s %s %s"', (title, value, caption, location, isoDate, half) => {
    expect(buildHero(location, isoDate, half)).toMatchObject({ title, value, caption });
  });

  it('gives both golden hours and the evening blue hour for the evening', () => {
    expect(listRingTexts(buildHero(LISBON, '2027-10-12'))).toEqual([
      'Morning golden 07:26–08:18, lasts 52 minutes',
      'Evening golden 18:27–19:19, lasts 52 minutes',
      'Evening blue 19:19–19:30, lasts 11 minutes',
    ]);
  });

  it('starts with the morning blue hour for the morning', () => {
    const labels = buildHero(LISBON, '2027-10-12', 'morning').rings.map((ring) => ring.label);

    expect(labels).toEqual(['Morning blue', 'Morning golden', 'Evening golden']);
  });

  it('puts a golden hour that spans noon between the two blue hours', () => {
    expect(listRingTexts(buildHero(REINE, '2027-12-21'))).toEqual([
      'Morning blue 09:25–10:06, lasts 41 minutes',
      'Golden hour 10:06–14:05, lasts 3 hours 59 minutes',
      'Evening blue 14:05–14:46, lasts 41 minutes',
    ]);
  });

  it('gives the next date of each period that does not occur', () => {
    expect(listRingTexts(buildHero(SVALBARD, '2027-12-21'))).toEqual([
      'Blue hour next 30 Jan, does not occur',
      'Golden hour next 6 Feb, does not occur',
    ]);
  });

  it.each([
    ['Sunrise 07:42', LISBON, '2027-10-12', 'morning'],
    ['Sunset 19:03', LISBON, '2027-10-12', 'evening'],
    [null, REINE, '2027-06-21', 'evening'],
  ])('has the badge %p', (expectedBadge, location, isoDate, half) => {
    expect(buildHero(location, isoDate, half).badge).toBe(expectedBadge);
  });
});
