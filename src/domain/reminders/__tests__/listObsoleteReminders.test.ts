import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/units';
import { listObsoleteReminders } from '../listObsoleteReminders';

const TRIGGER_MS = Date.parse('2027-10-12T17:12Z');
const TODAY = { id: 'golden-2027-10-12', kind: 'golden', triggerMs: TRIGGER_MS };
const TOMORROW = { id: 'golden-2027-10-13', kind: 'golden', triggerMs: TRIGGER_MS + DAY_MS };

describe('listObsoleteReminders', () => {
  it.each([
    ['is due in two seconds', -2 * SECOND_MS],
    ['is ten minutes late', 10 * MINUTE_MS],
  ])('omits an unplanned reminder that %s', (_, delayMs) => {
    expect(listObsoleteReminders([TODAY, TOMORROW], [TOMORROW], TRIGGER_MS + delayMs)).toEqual([]);
  });

  it.each([
    ['is due in a minute', -MINUTE_MS],
    ['is two hours late', 2 * HOUR_MS],
  ])('includes an unplanned reminder that %s', (_, delayMs) => {
    expect(listObsoleteReminders([TODAY, TOMORROW], [TOMORROW], TRIGGER_MS + delayMs)).toEqual([TODAY]);
  });

  it('includes a late reminder whose kind has been turned off', () => {
    expect(listObsoleteReminders([TODAY], [], TRIGGER_MS + MINUTE_MS)).toEqual([TODAY]);
  });
});
