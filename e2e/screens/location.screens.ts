import type { Page } from '@playwright/test';

import { defineScreenStates } from '../support/defineScreenStates';

function openSwitcher(page: Page) {
  return page.getByRole('button', { name: /Change location/ }).click();
}

async function submitSearch(page: Page, text: string, expectedText: string) {
  await page.getByLabel('Place name or coordinates').fill(text);
  await page.keyboard.press('Enter');
  await page.getByText(expectedText).waitFor();
}

defineScreenStates('location', [
  { name: 'choose-place', scenario: 'location-denied' },
  {
    name: 'access-off',
    scenario: 'location-denied',
    reachState: (page) => page.getByRole('button', { name: 'Use my location' }).click(),
  },
  { name: 'locating', isTransient: true, scenario: 'no-position-fix' },
  {
    name: 'no-fix',
    scenario: 'location-denied',
    async reachState(page) {
      await page.evaluate(() => {
        window.standIns.location.permission.state = 'granted';
        window.standIns.location.position = 'error';
      });
      await page.getByRole('button', { name: 'Use my location' }).click();
    },
  },
  { name: 'unknown-zone', scenario: 'unknown-zone' },
  {
    name: 'dropped-pin',
    route: '/place-search',
    reachState: (page) => submitSearch(page, '-31.5553, 159.0821', 'ahead'),
  },
  { name: 'long-name', scenario: 'long-text', reachState: openSwitcher },
  { name: 'switcher', reachState: openSwitcher },
  {
    name: 'switcher-locating',
    isTransient: true,
    scenario: 'varied-spots',
    async reachState(page) {
      await page.evaluate(() => (window.standIns.location.position = 'no-response'));
      await openSwitcher(page);
      await page.getByRole('radio', { name: /Use my location/ }).click();
    },
  },
  { name: 'last-position', scenario: 'location-withdrawn', reachState: openSwitcher },
]);

defineScreenStates('place-search', [
  { name: 'start', route: '/place-search' },
  {
    name: 'access-off',
    route: '/place-search',
    scenario: 'location-denied',
    reachState: (page) => page.getByRole('radio', { name: /Use my location/ }).click(),
  },
  {
    name: 'typing',
    route: '/place-search',
    reachState: (page) => page.getByLabel('Place name or coordinates').fill('Cabo'),
  },
  {
    name: 'results',
    route: '/place-search',
    reachState: (page) => submitSearch(page, 'Portland', '2 places'),
  },
  {
    name: 'loading',
    isTransient: true,
    route: '/place-search',
    scenario: 'slow-services',
    reachState: (page) => submitSearch(page, 'Portland', 'Searching…'),
  },
  {
    name: 'no-results',
    route: '/place-search',
    reachState: (page) => submitSearch(page, 'Atlantis', 'No places found'),
  },
  {
    name: 'offline',
    route: '/place-search',
    scenario: 'offline',
    reachState: (page) => submitSearch(page, 'Portland', 'Search needs a connection'),
  },
  {
    name: 'coordinates',
    route: '/place-search',
    scenario: 'long-text',
    reachState: (page) => page.getByLabel('Place name or coordinates').fill(`38°42'58"N 9°07'52"W`),
  },
  {
    name: 'incomplete-coordinates',
    route: '/place-search',
    scenario: 'empty',
    reachState: (page) => page.getByLabel('Place name or coordinates').fill('38.716'),
  },
  {
    name: 'invalid-coordinates',
    route: '/place-search',
    reachState: (page) => submitSearch(page, '138.716, -9.131', 'Latitude must be'),
  },
]);
