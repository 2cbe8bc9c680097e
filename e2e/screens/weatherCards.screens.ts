import type { Page } from '@playwright/test';

import { QUITO, SVALBARD } from '../../dev/sample-data/locations';
import { defineScreenStates } from '../support/defineScreenStates';

const route = '/golden-hour';

function stepDate(buttonName: string, dayCount: number) {
  return async (page: Page) => {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex++)
      await page.getByRole('button', { name: buttonName }).click();
  };
}

defineScreenStates('weather-cards', [
  { name: 'morning', route, position: QUITO, now: '2027-10-12T14:20:00Z' },
  { name: 'loading', isTransient: true, route, scenario: 'slow-services' },
  { name: 'offline', route, scenario: 'offline' },
  { name: 'stale', route, scenario: 'offline-recent-cache' },
  { name: 'next-day', route, scenario: 'long-text', reachState: stepDate('Next day', 1) },
  { name: 'no-data', route, scenario: 'incomplete-forecast', reachState: stepDate('Next day', 5) },
  {
    name: 'no-golden-hour',
    route,
    position: SVALBARD,
    now: '2027-06-21T12:00:00Z',
    reachState: stepDate('Next day', 1),
  },
  { name: 'beyond-forecast', route, reachState: stepDate('Next day', 10) },
  { name: 'past-date', route, reachState: stepDate('Previous day', 1) },
]);
