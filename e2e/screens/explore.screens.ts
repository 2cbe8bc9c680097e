import type { Page } from '@playwright/test';

import { INSPIRATION_TAGS } from '@/content/inspiration';

import { REYKJAVIK, SVALBARD } from '../../dev/sample-data/locations';
import { defineScreenStates } from '../support/defineScreenStates';

function clickButton(name: string | RegExp) {
  return (page: Page) => page.getByRole('button', { name }).click();
}

function selectFilter(name: string) {
  return (page: Page) => page.getByRole('radio', { name }).click();
}

defineScreenStates('explore', [
  { name: 'tab', route: '/explore' },
  { name: 'long-text', route: '/explore', scenario: 'long-text' },
  { name: 'no-location', route: '/explore', scenario: 'location-denied' },
  {
    name: 'polar-day-database-error',
    route: '/explore',
    scenario: 'database-error',
    position: SVALBARD,
    now: '2027-06-21T12:00:00Z',
  },
  { name: 'achievement-locked', route: '/explore', reachState: clickButton(/^Scout/) },
  { name: 'achievement-long-hint', route: '/explore', reachState: clickButton(/^Vivid Chaser/) },
  { name: 'achievement-unlocked', route: '/explore', reachState: clickButton(/^First Light/) },
  {
    name: 'unlock-banner',
    isTransient: true,
    route: '/famous-locations/chobe-river',
    scenario: 'near-unlock',
    async reachState(page) {
      await clickButton('Save spot')(page);
    },
  },
  {
    name: 'unlock-banner-two-achievements',
    isTransient: true,
    route: '/explore',
    scenario: 'near-unlock',
    async reachState(page) {
      await clickButton(/^Photographing in polar light/)(page);
      await page.getByText(/sleep after breakfast/).scrollIntoViewIfNeeded();
      await page.getByText('Finished').waitFor();
      await clickButton('Back')(page);
      await clickButton(/^Oia, Greece/)(page);
      await clickButton('Save spot')(page);
    },
  },
  {
    name: 'famous-location-save-error',
    isTransient: true,
    route: '/famous-locations/chobe-river',
    scenario: 'disk-full',
    async reachState(page) {
      await clickButton('Save spot')(page);
      await page.getByText(/Couldn’t save “/).waitFor();
    },
  },
  { name: 'rest-light', route: '/rest-light', now: '2027-10-12T18:15:00Z' },
  { name: 'rest-light-late-sunset', route: '/rest-light', position: REYKJAVIK, now: '2027-06-21T22:30:00Z' },
  { name: 'rest-light-polar-night', route: '/rest-light', position: SVALBARD, now: '2027-12-21T18:00:00Z' },
  { name: 'rest-light-no-location', route: '/rest-light', scenario: 'location-denied' },
  {
    name: 'rest-light-warmer-notifications-denied',
    route: '/rest-light',
    scenario: 'notifications-denied',
    now: '2027-10-12T21:00:00Z',
  },
  { name: 'famous-locations', route: '/famous-locations' },
  {
    name: 'famous-locations-filtered',
    route: '/famous-locations',
    scenario: 'long-text',
    now: '2027-06-21T12:00:00Z',
    reachState: selectFilter('Europe'),
  },
  { name: 'famous-location', route: '/famous-locations/oia' },
  { name: 'famous-location-polar-day', route: '/famous-locations/north-cape', now: '2027-06-21T12:00:00Z' },
  { name: 'famous-location-polar-night', route: '/famous-locations/north-cape', now: '2027-12-21T12:00:00Z' },
  { name: 'inspiration', route: '/inspiration' },
  ...INSPIRATION_TAGS.map((tag) => ({
    name: `inspiration-${tag.toLowerCase()}`,
    route: '/inspiration',
    reachState: selectFilter(tag),
  })),
  { name: 'article-altitude-diagram', route: '/articles/midnight-sun' },
  { name: 'article-year-diagram', route: '/articles/polar-night' },
  { name: 'article-white-nights', route: '/articles/white-nights' },
  { name: 'article-polar-photography', route: '/articles/polar-photography' },
  {
    name: 'article-write-error',
    route: '/articles/polar-twilights',
    scenario: 'disk-full',
    reachState: (page) => page.getByText('Read next').scrollIntoViewIfNeeded(),
  },
]);
