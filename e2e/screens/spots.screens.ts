import type { Page } from '@playwright/test';

import { defineScreenStates } from '../support/defineScreenStates';

function openSpotEditor(page: Page) {
  return page.getByTestId('spot-card').first().getByRole('button').first().click();
}

async function deleteFirstSpot(page: Page) {
  await openSpotEditor(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('status').waitFor();
}

function openSaveSheet(page: Page) {
  return page.getByRole('button', { name: 'Save spot' }).click();
}

function submitSpotForm(page: Page) {
  return page.getByRole('button', { name: 'Save', exact: true }).click();
}

function openSpotPicker(page: Page) {
  return page.getByRole('button', { name: /Last-used location/ }).click();
}

async function openRidgeEditor(page: Page) {
  await openSpotEditor(page);
  await page.getByRole('radio', { name: 'Ridges' }).click();
}

async function enterRidgeMeasurements(page: Page, height: string, distance: string) {
  await openRidgeEditor(page);
  await page.getByRole('button', { name: 'Work out the west ridge' }).click();
  await page.getByLabel('Height above you (m)').click();
  await page.keyboard.type(height);
  await page.getByLabel('Distance from you (km)').fill(distance);
}

defineScreenStates('spots', [
  { name: 'list', route: '/spots', scenario: 'varied-spots', now: '2027-06-21T19:45:00Z' },
  { name: 'long-name', route: '/spots', scenario: 'long-text' },
  { name: 'without-position', route: '/spots', scenario: 'spots-without-position' },
  { name: 'long-list', route: '/spots', scenario: 'medium-journal' },
  {
    name: 'no-match',
    route: '/spots',
    scenario: 'medium-journal',
    reachState: (page) => page.getByLabel('Filter spots').fill('Atlantis'),
  },
  {
    name: 'undo-delete',
    isTransient: true,
    route: '/spots',
    scenario: 'long-text',
    reachState: deleteFirstSpot,
  },
  {
    name: 'swiping',
    route: '/spots',
    async reachState(page) {
      const sunsetText = page.getByText('Sunset 19:04');
      await sunsetText.hover();
      const { y } = await sunsetText.boundingBox();
      await page.mouse.down();
      await page.mouse.move(0, y, { steps: 10 });
    },
  },
  {
    name: 'delete-failed',
    isTransient: true,
    route: '/spots',
    scenario: 'disk-full',
    reachState: deleteFirstSpot,
  },
  { name: 'loading', isTransient: true, route: '/spots', scenario: 'gallery-loading' },
  { name: 'empty', route: '/spots', scenario: 'empty' },
  { name: 'unavailable', route: '/spots', scenario: 'database-error' },
  { name: 'picker', route: '/settings/widget', scenario: 'medium-journal', reachState: openSpotPicker },
  { name: 'picker-empty', route: '/settings/widget', scenario: 'empty', reachState: openSpotPicker },
  {
    name: 'picker-no-match',
    route: '/settings/widget',
    scenario: 'medium-journal',
    async reachState(page) {
      await openSpotPicker(page);
      await page.getByLabel('Filter spots').click();
      await page.keyboard.type('Atlantis');
    },
  },
  { name: 'save', route: '/horizon', scenario: 'empty', reachState: openSaveSheet },
  {
    name: 'save-invalid',
    route: '/horizon',
    scenario: 'empty',
    async reachState(page) {
      await openSaveSheet(page);
      await page.getByText(/38.7160° N/).waitFor();
      await page.getByLabel('Name').hover();
      await submitSpotForm(page);
    },
  },
  {
    name: 'save-locating',
    isTransient: true,
    route: '/horizon',
    scenario: 'empty',
    async reachState(page) {
      await page.getByText('Current location').waitFor();
      await page.evaluate(() => (window.standIns.location.position = 'no-response'));
      await openSaveSheet(page);
    },
  },
  {
    name: 'save-last-position',
    route: '/horizon',
    scenario: 'location-withdrawn',
    reachState: openSaveSheet,
  },
  { name: 'save-unavailable', route: '/horizon', scenario: 'database-error', reachState: openSaveSheet },
  {
    name: 'saved',
    isTransient: true,
    route: '/horizon',
    scenario: 'empty',
    async reachState(page) {
      await openSaveSheet(page);
      await page.getByLabel('Name', { exact: true }).click();
      await page.keyboard.type('West wall');
      await submitSpotForm(page);
    },
  },
  { name: 'edit', route: '/spots', reachState: openSpotEditor },
  {
    name: 'edit-failed',
    route: '/spots',
    scenario: 'disk-full',
    async reachState(page) {
      await openSpotEditor(page);
      await submitSpotForm(page);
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
  { name: 'ridge-flat', route: '/spots', reachState: openRidgeEditor },
  {
    name: 'ridge-too-high',
    route: '/spots',
    scenario: 'ridge',
    async reachState(page) {
      await openRidgeEditor(page);
      await page.getByLabel('East ridge (°)').fill('45');
      await page.getByLabel('West ridge (°)').fill('46');
      await submitSpotForm(page);
    },
  },
  {
    name: 'ridge-calculator',
    route: '/spots',
    scenario: 'ridge',
    reachState: (page) => enterRidgeMeasurements(page, '620', '2.4'),
  },
  {
    name: 'ridge-calculator-invalid',
    route: '/spots',
    scenario: 'ridge',
    async reachState(page) {
      await enterRidgeMeasurements(page, '1,200', '');
      await page.getByRole('button', { name: 'Use this angle' }).click();
    },
  },
]);
