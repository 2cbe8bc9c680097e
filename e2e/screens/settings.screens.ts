import type { Page } from '@playwright/test';

import { defineScreenStates } from '../support/defineScreenStates';
import { suspendAfterPhotos } from '../support/gallery';

const BACKUP_ROUTE = '/settings/backup';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

defineScreenStates('settings', [
  { name: 'overview', route: '/settings' },
  { name: 'estimates', route: '/settings/estimates' },
  { name: 'privacy', route: '/settings/privacy' },
  { name: 'data-sources', route: '/settings/data-sources' },
  {
    name: 'search-server-error',
    route: '/settings/data-sources',
    async reachState(page) {
      await pressButton(page, /^Search server/);
      await page.getByLabel('Server address').fill('my server');
      await pressButton(page, 'Save');
    },
  },
  { name: 'backup-empty', route: BACKUP_ROUTE, scenario: 'empty' },
  { name: 'backup-unavailable', route: BACKUP_ROUTE, scenario: 'database-error' },
  {
    name: 'backup-saved',
    route: BACKUP_ROUTE,
    reachState: (page) => pressButton(page, 'Back up to a folder'),
  },
  {
    name: 'backup-running',
    route: BACKUP_ROUTE,
    scenario: 'medium-journal',
    async reachState(page) {
      await page.evaluate(() => Object.assign(window.standIns.directoryPicker, { copyLatencyMs: 30 }));
      await pressButton(page, 'Back up to a folder');
    },
  },
  {
    name: 'backup-stopped',
    route: BACKUP_ROUTE,
    async reachState(page) {
      await page.evaluate(() => (window.standIns.directoryPicker.copyLatencyMs = 2000));
      await pressButton(page, 'Back up to a folder');
      await pressButton(page, 'Stop');
      await page.getByText('Backup stopped').waitFor();
    },
  },
  {
    name: 'backup-failed',
    route: BACKUP_ROUTE,
    async reachState(page) {
      await page.evaluate(() => (window.standIns.directoryPicker.maxFileCount = 2));
      await pressButton(page, 'Back up to a folder');
    },
  },
  {
    name: 'backup-missing-file',
    route: BACKUP_ROUTE,
    scenario: 'unusual-photos',
    reachState: (page) => pressButton(page, 'Back up to a folder'),
  },
  {
    name: 'restore-no-backup',
    route: BACKUP_ROUTE,
    reachState: (page) => pressButton(page, 'Choose a backup'),
  },
  {
    name: 'restore-overlap',
    route: BACKUP_ROUTE,
    async reachState(page) {
      await pressButton(page, 'Back up to a folder');
      await pressButton(page, 'Choose a backup');
    },
  },
  {
    name: 'restore-running',
    route: BACKUP_ROUTE,
    scenario: 'new-phone',
    async reachState(page) {
      await suspendAfterPhotos(page, 2);
      await pressButton(page, 'Choose a backup');
      await pressButton(page, 'Restore');
      await page.getByText('2 of 4 photos').waitFor();
    },
  },
  {
    name: 'restore-preview',
    route: BACKUP_ROUTE,
    scenario: 'new-phone',
    reachState: (page) => pressButton(page, 'Choose a backup'),
  },
  {
    name: 'restore-damaged',
    route: BACKUP_ROUTE,
    scenario: 'backup-damaged',
    reachState: (page) => pressButton(page, 'Choose a backup'),
  },
  {
    name: 'restore-missing-file',
    route: BACKUP_ROUTE,
    scenario: 'backup-missing-file',
    async reachState(page) {
      await pressButton(page, 'Choose a backup');
      await pressButton(page, 'Restore');
      await page.getByText('Restore finished').waitFor();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
]);
