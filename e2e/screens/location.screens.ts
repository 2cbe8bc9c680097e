import { defineScreenStates } from '../support/defineScreenStates';

defineScreenStates('location', [
  { name: 'choose-place', scenario: 'location-denied' },
  { name: 'switcher', reachState: (page) => page.getByRole('button', { name: /Change location/ }).click() },
]);
