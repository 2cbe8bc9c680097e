import type { Page } from '@playwright/test';

import { SVALBARD } from '../../dev/sample-data/locations';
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

/** Opens the picker and taps its map, `offsetX` points to the right of the viewpoint. */
async function pickPoint(page: Page, offsetX: number) {
  await openPicker(page);
  const map = page.getByTestId('map');
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2 + offsetX, y: height / 2 } });
}

function openCompass(page: Page) {
  return page.getByRole('button', { name: 'Take the compass heading' }).click();
}

defineScreenStates('alignment', [
  { name: 'introduction', route },
  { name: 'invalid-input', route, reachState: (page) => searchBearing(page, '400', '95') },
  { name: 'matches', route, scenario: 'long-text', reachState: (page) => searchBearing(page, '260') },
  { name: 'out-of-range', route, reachState: (page) => searchBearing(page, '330') },
  {
    name: 'between-two-days',
    route,
    scenario: 'empty',
    position: SVALBARD,
    async reachState(page) {
      await searchBearing(page, '201', '5');
      await page.getByText('The sun steps past it').waitFor();
    },
  },
  { name: 'sun-height', route, reachState: (page) => searchBearing(page, '250', '12.5') },
  { name: 'sun-too-low', route, reachState: (page) => searchBearing(page, '180', '80') },
  { name: 'map-picker', route, reachState: (page) => pickPoint(page, -100) },
  { name: 'map-picker-empty', route, reachState: openPicker },
  { name: 'map-picker-at-viewpoint', route, reachState: (page) => pickPoint(page, 0) },
  {
    name: 'map-picker-timeout',
    route,
    scenario: 'map-timeout',
    async reachState(page) {
      await openPicker(page);
      await page.getByText('You can type the coordinates instead.').waitFor();
    },
  },
  { name: 'typed-point', route, scenario: 'no-map-key', reachState: openPicker },
  {
    name: 'typed-point-invalid',
    route,
    async reachState(page) {
      await openPicker(page);
      await page.getByRole('button', { name: 'Type coordinates' }).click();
      await page.getByRole('button', { name: 'Show on the map' }).click();
    },
  },
  { name: 'compass', route, reachState: openCompass },
  {
    name: 'compass-starting',
    isTransient: true,
    route,
    async reachState(page) {
      await page.evaluate(() => (window.standIns.heading.sample = null));
      await openCompass(page);
    },
  },
  { name: 'compass-no-magnetometer', route, scenario: 'no-magnetometer', reachState: openCompass },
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
