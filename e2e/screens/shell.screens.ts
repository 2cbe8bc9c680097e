import { defineScreenStates } from '../support/defineScreenStates';

defineScreenStates('shell', [
  { name: 'onboarding', scenario: null },
  { name: 'startup-error', scenario: 'startup-error' },
  { name: 'database-newer', route: '/gallery', scenario: 'database-newer' },
  { name: 'large-journal', route: '/gallery', scenario: 'large-journal' },
  { name: 'not-found', route: '/no-such-route' },
  {
    name: 'date-picker',
    route: '/horizon',
    reachState: (page) => page.getByRole('button', { name: /Choose a date/ }).click(),
  },
]);
