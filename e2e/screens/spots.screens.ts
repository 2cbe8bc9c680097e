import type { Page } from '@playwright/test';

import { disableDismissTimeouts } from '../support/app';
import { defineScreenStates } from '../support/defineScreenStates';

function openSpotEditor(page: Page) {
  return page.getByTestId('spot-card').first().getByRole('button').first().click();
}

async function openRidgeEditor(page: Page) {
  await openSpotEditor(page);
  await page.getByRole('radio', { name: 'Ridges' }).click();
}

defineScreenStates('spots', [
  { name: 'list', route: '/spots', scenario: 'varied-spots', now: '2027-06-21T19:45:00Z' },
  { name: 'long-name', route: '/spots', scenario: 'long-text' },
  { name: 'long-list', route: '/spots', scenario: 'medium-journal' },
  {
    name: 'no-match',
    route: '/spots',
    scenario: 'medium-journal',
    reachState: (page) => page.getByLabel('Filter spots').fill('Atlantis'),
  },
  {
    name: 'undo-delete',
    route: '/spots',
    scenario: 'long-text',
    async reachState(page) {
      await disableDismissTimeouts(page);
      await openSpotEditor(page);
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  { name: 'empty', route: '/spots', scenario: 'empty' },
  { name: 'unavailable', route: '/spots', scenario: 'database-error' },
  {
    name: 'picker',
    route: '/settings/widget',
    scenario: 'medium-journal',
    reachState: (page) => page.getByRole('button', { name: /Last-used location/ }).click(),
  },
  {
    name: 'save',
    route: '/horizon',
    scenario: 'empty',
    reachState: (page) => page.getByRole('button', { name: 'Save spot' }).click(),
  },
  {
    name: 'edit-failed',
    route: '/spots',
    scenario: 'disk-full',
    async reachState(page) {
      await openSpotEditor(page);
      await page.getByRole('button', { name: 'Save', exact: true }).click();
      await page.getByText('Couldn’t save this spot').waitFor();
    },
  },
  {
    name: 'ridge-editor',
    route: '/spots',
    scenario: 'ridge',
    now: '2027-10-15T10:00:00Z',
    reachState: openRidgeEditor,
  },
  {
    name: 'ridge-calculator',
    route: '/spots',
    scenario: 'ridge',
    async reachState(page) {
      await openRidgeEditor(page);
      await page.getByRole('button', { name: 'Work out the west ridge' }).click();
      await page.getByLabel('Height above you (m)').click();
      await page.keyboard.type('620');
      await page.getByLabel('Distance from you (km)').fill('2.4');
    },
  },
]);
