import { NORTH_POLE, REYKJAVIK, TROMSO } from '../../dev/sample-data/locations';
import { defineScreenStates, type ScreenState } from '../support/defineScreenStates';

const STATES: ScreenState[] = [
  { name: 'evening' },
  {
    name: 'another-month',
    reachState: (page) => page.getByRole('button', { name: 'Previous month' }).click(),
  },
  {
    name: 'white-nights-morning',
    position: REYKJAVIK,
    now: '2027-05-20T12:00:00Z',
    reachState: (page) => page.getByRole('radio', { name: 'Morning' }).click(),
  },
  { name: 'polar-seasons', position: TROMSO, now: '2027-05-12T12:00:00Z' },
  { name: 'pole', position: NORTH_POLE, now: '2027-03-25T12:00:00Z' },
  { name: 'long-text', scenario: 'long-text' },
  { name: 'no-location', scenario: 'location-denied' },
];

defineScreenStates(
  'light-calendar',
  STATES.map((state) => ({ ...state, route: '/light-calendar' })),
);
