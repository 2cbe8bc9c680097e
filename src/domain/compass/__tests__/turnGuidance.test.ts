import { LISBON, SVALBARD } from '../../../../dev/sample-data/locations';
import { computeSunDay } from '../../solar';
import { chooseGuidanceGoal, describeTurn } from '../turnGuidance';

describe('describeTurn', () => {
  it.each([
    [232, 'Turn 29° right to face the sunset'],
    [10, 'Turn 109° left to face the sunset'],
    [263, 'You’re facing the sunset'],
  ])('at heading %d° says %j for a sunset at 261°', (headingDeg, expectedText) => {
    expect(describeTurn(headingDeg, { kind: 'sunset', bearingDeg: 261 })).toBe(expectedText);
  });
});

describe('chooseGuidanceGoal', () => {
  // Sunrise is at 07:42 and sunset at 19:03.
  const sunDay = computeSunDay(LISBON, '2027-10-12');

  it.each([
    ['05:00', 'sunrise'],
    ['08:15', 'sunrise'],
    ['12:00', 'sunset'],
    ['19:30', 'sunset'],
    ['22:00', 'sunrise'],
  ])('at %s chooses the %s', (clockTime, expectedKind) => {
    const instantMs = Date.parse(`2027-10-12T${clockTime}:00+01:00`);

    expect(chooseGuidanceGoal(sunDay, instantMs, 0).kind).toBe(expectedKind);
  });

  it('chooses the sun in polar day', () => {
    const polarDay = computeSunDay(SVALBARD, '2027-06-21');

    expect(chooseGuidanceGoal(polarDay, polarDay.solarNoonMs, 180)).toEqual({ kind: 'sun', bearingDeg: 180 });
  });
});
