import type { Page } from '@playwright/test';

import { LONDON, NORTH_POLE, QUITO, TROMSO } from '../../dev/sample-data/locations';
import { defineScreenStates, type ScreenState } from '../support/defineScreenStates';

const JUNE_SOLSTICE = '2027-06-21T11:00:00Z';
const LISBON_NOON = '2027-10-12T12:23:00Z';
const LISBON_BLUE_HOUR = '2027-10-12T18:25:00Z';

function selectRanges(altitudeRange: string, intensityRange: string) {
  return async (page: Page) => {
    await page
      .getByTestId('light-intensity-card')
      .getByRole('radio', { name: intensityRange, exact: true })
      .click();
    await page.getByTestId('sun-altitude-card').getByRole('radio', { name: altitudeRange }).click();
  };
}

function openExposureSheet(page: Page) {
  return page.getByRole('button', { name: /Choose aperture and ISO/ }).click();
}

const STATES: ScreenState[] = [
  { name: 'dusk-in-blue-hour', now: LISBON_BLUE_HOUR, reachState: selectRanges('Dusk', '2 h') },
  { name: 'dawn-12-hour-clock', scenario: 'long-text', reachState: selectRanges('Dawn', '6 h') },
  { name: 'equator-clear-sky', scenario: 'offline', position: QUITO, now: '2027-03-20T15:00:00Z' },
  { name: 'london-june', position: LONDON, now: JUNE_SOLSTICE, reachState: selectRanges('24 h', '24 h') },
  {
    name: 'tromso-june-dusk',
    position: TROMSO,
    now: JUNE_SOLSTICE,
    reachState: selectRanges('Dusk', '24 h'),
  },
  {
    name: 'tromso-december',
    position: TROMSO,
    now: '2027-12-21T07:00:00Z',
    reachState: selectRanges('24 h', '6 h'),
  },
  { name: 'noon-2-hours', now: LISBON_NOON, reachState: selectRanges('24 h', '2 h') },
  { name: 'pole-night', position: NORTH_POLE, now: '2027-12-21T07:00:00Z' },
  { name: 'ridges', scenario: 'ridge', now: '2027-10-15T07:00:00Z' },
  { name: 'exposure-sheet', now: LISBON_BLUE_HOUR, reachState: openExposureSheet },
  { name: 'exposure-sheet-night', now: '2027-10-12T22:00:00Z', reachState: openExposureSheet },
  {
    name: 'exposure-sheet-too-bright',
    now: LISBON_NOON,
    async reachState(page) {
      await openExposureSheet(page);
      await page.getByRole('radio', { name: '6400' }).click();
    },
  },
];

defineScreenStates(
  'charts',
  STATES.map((state) => ({ route: '/golden-hour', ...state })),
);
