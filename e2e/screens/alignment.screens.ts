import type { Page } from '@playwright/test';

import { defineScreenStates } from '../support/defineScreenStates';

const route = '/alignment';

async function searchBearing(page: Page, bearing: string, sunHeight = '') {
  await page.getByLabel('Bearing (°)').fill(bearing);
  await page.getByLabel('Sun height (°)').fill(sunHeight);
  await page.getByRole('button', { name: 'Find dates' }).click();
}

function openPicker(page: Page) {
  return page.getByRole('button', { name: 'Choose the target on the map' }).click();
}

defineScreenStates('alignment', [
  { name: 'invalid-input', route, reachState: (page) => searchBearing(page, '400', '95') },
  { name: 'matches', route, scenario: 'long-text', reachState: (page) => searchBearing(page, '260') },
  { name: 'out-of-range', route, reachState: (page) => searchBearing(page, '330') },
  { name: 'sun-too-low', route, reachState: (page) => searchBearing(page, '180', '80') },
  {
    name: 'map-picker',
    route,
    async reachState(page) {
      await openPicker(page);
      await page.getByTestId('map').click({ position: { x: 60, y: 200 } });
    },
  },
  { name: 'typed-point', route, scenario: 'no-map-key', reachState: openPicker },
  {
    name: 'compass',
    route,
    reachState: (page) => page.getByRole('button', { name: 'Take the compass heading' }).click(),
  },
  {
    name: 'target-on-horizon',
    route,
    async reachState(page) {
      await searchBearing(page, '290');
      await page
        .getByRole('button', { name: /closest/ })
        .first()
        .click();
      await page.getByText('Target 290° WNW').waitFor();
    },
  },
]);
