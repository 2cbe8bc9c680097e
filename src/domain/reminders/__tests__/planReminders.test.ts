import {
  LISBON,
  LONDON,
  NORTH_POLE,
  REINE,
  REYKJAVIK,
  SVALBARD,
  TROMSO,
} from '../../../../dev/sample-data/locations';
import { createPlanningInput } from '../../../../test/support/planningInputs';
import { findReferenceCrossings } from '../../../../test/support/referenceSun';
import { getSunTimesKey, SUN_EVENTS } from '../../solar';
import { DAY_MS, MINUTE_MS, roundToMinute } from '../../time/units';
import { planReminders } from '../planReminders';
import { REMINDER_KINDS } from '../reminder';

const KIRUNA = { name: 'Kiruna', latitude: 67.86, longitude: 20.23, timeZone: 'Europe/Stockholm' };
const TYROL = { name: 'Tyrol', latitude: 47.49, longitude: 12.06, timeZone: 'Europe/Vienna' };
const LAUTERBRUNNEN = { name: 'Lauterbrunnen', latitude: 46.59, longitude: 7.91, timeZone: 'Europe/Zurich' };

function planAt(location, isoInstant, kinds, leadMinutes = 15) {
  return planReminders(createPlanningInput(location), { kinds, leadMinutes }, Date.parse(isoInstant));
}

describe('reminder triggers', () => {
  it.each([
    ['golden', SUN_EVENTS.eveningGoldenStart, 15],
    ['morningGolden', SUN_EVENTS.morningGoldenStart, 60],
    ['sunset', SUN_EVENTS.sunset, 0],
    ['rest', SUN_EVENTS.sunset, 7],
  ])('precede the next seven %s events by the lead time', (kind, event, leadMinutes) => {
    const startMs = Date.parse('2027-10-12T02:00Z');
    const expectedTriggersMs = findReferenceCrossings(LISBON, { startMs, endMs: startMs + 7 * DAY_MS }, [
      event.thresholdDeg,
    ])
      .filter(({ direction }) => direction === event.direction)
      .map(({ timestampMs }) => roundToMinute(timestampMs) - leadMinutes * MINUTE_MS);

    const reminders = planAt(LISBON, '2027-10-12T02:00Z', [kind], leadMinutes);

    expect(reminders.map(({ triggerMs }) => triggerMs)).toEqual(expectedTriggersMs);
  });

  it.each([
    ['inside the lead time', '2027-10-12T18:15+01:00'],
    ['two seconds before the trigger', '2027-10-12T18:11:58+01:00'],
    ['after golden hour', '2027-10-12T22:00+01:00'],
  ])('cover the seven days from tomorrow when planned %s', (_, isoInstant) => {
    const reminderIds = planAt(LISBON, isoInstant, ['golden']).map(({ id }) => id);

    expect(reminderIds).toEqual([13, 14, 15, 16, 17, 18, 19].map((day) => `golden-2027-10-${day}`));
  });

  it('have 28 distinct ids with every kind on', () => {
    const reminders = planAt(LISBON, '2027-10-12T12:00Z', REMINDER_KINDS);

    expect(new Set(reminders.map(({ id }) => id)).size).toBe(28);
  });

  it('follow the wall clock across a DST change', () => {
    const reminders = planAt(TYROL, '2025-10-24T12:00+02:00', ['sunset']);

    expect(reminders[3]).toMatchObject({
      title: 'Sunset at 17:02',
      triggerMs: Date.parse('2025-10-27T16:47+01:00'),
    });
  });

  it('include a sunset after midnight that belongs to the day before', () => {
    const [reminder] = planAt(REYKJAVIK, '2014-06-22T00:01Z', ['sunset'], 0);

    expect(reminder).toMatchObject({ id: 'sunset-2014-06-21', triggerMs: Date.parse('2014-06-22T00:04Z') });
  });

  it('use the remote time that the screens show', () => {
    const remoteSunset = { ...SUN_EVENTS.sunset, timestampMs: Date.parse('2027-10-12T19:04+01:00') };
    const remote = { timeZone: LISBON.timeZone, solarNoonMs: null, events: [remoteSunset], fetchedAtMs: 0 };
    const input = {
      ...createPlanningInput(LISBON),
      remoteByKey: { [getSunTimesKey(LISBON, '2027-10-12')]: remote },
    };

    const [reminder] = planReminders(
      input,
      { kinds: ['sunset'], leadMinutes: 0 },
      Date.parse('2027-10-12T12:00Z'),
    );

    expect(reminder.triggerMs).toBe(remoteSunset.timestampMs);
  });
});

describe('reminders at high latitudes', () => {
  it('are absent in a polar day without golden hour', () => {
    expect(planAt(SVALBARD, '2027-06-21T12:00Z', REMINDER_KINDS)).toEqual([]);
  });

  it('announce a golden hour that spans midnight as the evening one only', () => {
    const reminders = planAt(REINE, '2027-06-21T12:00Z', REMINDER_KINDS);

    expect(reminders.map(({ kind }) => kind)).toEqual(Array(7).fill('golden'));
  });

  it.each(['golden', 'morningGolden'])(
    'announce the start of a golden hour that spans noon for %s',
    (kind) => {
      const [reminder] = planAt(KIRUNA, '2018-12-18T06:00Z', [kind]);

      expect(reminder.title).toMatch(/at 09:33$/);
    },
  );

  it('announce a golden hour that spans noon once with both toggles on', () => {
    expect(planAt(KIRUNA, '2018-12-18T06:00Z', ['golden', 'morningGolden'])).toHaveLength(7);
  });

  it('include only the sunsets within 8 days when polar day is ending', () => {
    const startMs = Date.parse('2027-07-21T12:00Z');
    const sunsets = findReferenceCrossings(TROMSO, { startMs, endMs: startMs + 8 * DAY_MS }, [-0.833]).filter(
      ({ direction }) => direction === 'setting',
    );

    expect(planAt(TROMSO, '2027-07-21T12:00Z', ['sunset'])).toHaveLength(sunsets.length);
  });

  it('announce a golden hour of several weeks once, without an end time', () => {
    const reminders = planAt(NORTH_POLE, '2027-09-03T12:00Z', ['golden']);

    expect(reminders.map(({ body }) => body)).toEqual(['North Pole\nIt lasts more than a day.']);
  });
});

describe('reminder text', () => {
  it('has the clock time of the event, so it is true when delivered late', () => {
    const [reminder] = planAt(LONDON, '2027-06-21T12:00Z', ['golden']);

    expect(reminder).toMatchObject({
      triggerMs: Date.parse('2027-06-21T20:12+01:00'),
      title: 'Golden hour at 20:27',
    });
  });

  it.each([
    ['golden', 'Until 19:19. Sunset at 19:03.'],
    ['sunset', 'Look towards 261° W.'],
    ['rest', 'Turn on night shift at sunset. Go warmer at 20:03.'],
  ])('names the location and the details of %s', (kind, details) => {
    const [reminder] = planAt(LISBON, '2027-10-12T12:00Z', [kind]);

    expect(reminder.body).toBe(`Miradouro da Graça\n${details}`);
  });

  it('does not call a stored position current', () => {
    const [reminder] = planAt(
      { ...LISBON, name: 'Current location', source: 'position' },
      '2027-10-12T12:00Z',
      ['sunset'],
    );

    expect(reminder.body).toMatch(/^Your last location/);
  });

  it.each(['golden', 'sunset'])('adds the last direct sun behind a western ridge to %s', (kind) => {
    const [reminder] = planAt({ ...LAUTERBRUNNEN, westRidgeDeg: 10 }, '2027-10-15T10:00Z', [kind]);

    expect(reminder.body).toContain('Last direct sun at 17:36.');
  });

  it('adds the first direct sun over an eastern ridge to the morning reminder', () => {
    const [reminder] = planAt({ ...LAUTERBRUNNEN, eastRidgeDeg: 10 }, '2027-10-15T02:00Z', ['morningGolden']);

    expect(reminder.body).toMatch(/Sunrise at 07:\d\d\. First direct sun at 08:\d\d\./);
  });

  it('says when the sun does not clear the ridge', () => {
    const [reminder] = planAt({ ...LAUTERBRUNNEN, westRidgeDeg: 40 }, '2027-12-15T10:00Z', ['sunset']);

    expect(reminder.body).toContain('The sun does not clear the 40° western ridge.');
  });
});
