import { QUITO } from '../../dev/sample-data/locations';
import { defineScreenStates } from '../support/defineScreenStates';

const route = '/golden-hour';

defineScreenStates('weather-cards', [
  { name: 'morning', route, position: QUITO, now: '2027-10-12T14:20:00Z' },
  { name: 'offline', route, scenario: 'offline' },
  { name: 'stale', route, scenario: 'offline-recent-cache' },
  {
    name: 'next-day',
    route,
    scenario: 'long-text',
    reachState: (page) => page.getByRole('button', { name: 'Next day' }).click(),
  },
]);
