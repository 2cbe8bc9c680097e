import type { Page } from '@playwright/test';

import { NORTH_POLE, REINE, REYKJAVIK, SVALBARD } from '../../dev/sample-data/locations';
import { defineScreenStates, type ScreenState } from '../support/defineScreenStates';

const selectNextDay = (page: Page) => page.getByRole('button', { name: 'Next day' }).click();

const STATES: ScreenState[] = [
  { name: 'before-golden-hour' },
  { name: 'during-golden-hour', now: '2027-10-12T17:45:00Z' },
  { name: 'morning-blue-hour', now: '2027-10-12T06:20:00Z' },
  { name: 'night-offline', scenario: 'offline', now: '2027-10-12T21:30:00Z' },
  { name: 'sun-times-error', scenario: 'sun-times-error' },
  { name: 'no-location', scenario: 'location-denied' },
  { name: 'another-date', reachState: selectNextDay },
  {
    name: 'morning-planned',
    scenario: 'long-text',
    async reachState(page) {
      await page.getByRole('radio', { name: 'Morning' }).click();
      await selectNextDay(page);
    },
  },
  { name: 'polar-day', position: SVALBARD, now: '2027-06-21T10:00:00Z' },
  { name: 'midnight-sun-planned', position: REINE, now: '2027-06-20T10:00:00Z', reachState: selectNextDay },
  { name: 'polar-night', position: REINE, now: '2027-12-21T10:00:00Z' },
  { name: 'polar-night-planned', position: SVALBARD, now: '2027-12-20T10:00:00Z', reachState: selectNextDay },
  { name: 'white-night', position: REYKJAVIK, now: '2027-06-21T21:00:00Z' },
  { name: 'all-day-golden', position: REYKJAVIK, now: '2027-12-21T13:00:00Z' },
  { name: 'pole', position: NORTH_POLE, now: '2027-03-25T12:00:00Z' },
  { name: 'pole-planned', position: NORTH_POLE, now: '2027-03-09T12:00:00Z', reachState: selectNextDay },
  { name: 'ridge', scenario: 'ridge', now: '2027-10-15T12:00:00Z' },
  { name: 'ridge-in-winter', scenario: 'ridge', now: '2027-12-21T06:00:00Z' },
  { name: 'long-text', scenario: 'long-text' },
];

defineScreenStates(
  'golden-hour',
  STATES.map((state) => ({ ...state, route: '/golden-hour' })),
);
