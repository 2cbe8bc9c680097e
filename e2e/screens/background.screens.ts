import type { Page } from '@playwright/test';

import { SVALBARD, TROMSO } from '../../dev/sample-data/locations';
import { defineScreenStates } from '../support/defineScreenStates';

const MIDSUMMER_NOON = '2027-06-21T10:00:00Z';

function openLocationPicker(page: Page) {
  return page.getByRole('button', { name: /^Last-used location/ }).click();
}

function startTracking(page: Page) {
  return page.getByRole('button', { name: 'Start live tracking' }).click();
}

defineScreenStates(
  'reminders',
  [
    { name: 'off' },
    { name: 'on', scenario: 'reminders-on' },
    { name: 'denied', scenario: 'notifications-denied' },
    { name: 'permission-needed', scenario: 'notifications-undetermined' },
    { name: 'spot-unreadable', scenario: 'reminder-spot-unreadable' },
    { name: 'location-picker', reachState: openLocationPicker },
    { name: 'inexact-alarms', scenario: 'android-background' },
    { name: 'error', scenario: 'reminders-error', reachState: (page) => page.getByRole('alert').waitFor() },
    { name: 'polar-day', scenario: 'reminders-on', position: SVALBARD, now: MIDSUMMER_NOON },
    { name: 'no-location', scenario: 'location-denied' },
    {
      name: 'long-text',
      scenario: 'long-text',
      reachState: (page) => page.getByRole('switch', { name: 'Morning golden hour' }).click(),
    },
  ].map((state) => ({ route: '/settings/notifications', ...state })),
);

defineScreenStates(
  'widgets',
  [
    { name: 'golden-hour', now: '2027-10-12T17:41:00Z' },
    { name: 'long-text', scenario: 'long-text', now: '2027-10-12T10:00:00Z' },
    { name: 'polar-night', position: TROMSO, now: '2027-12-18T20:00:00Z' },
    { name: 'android', scenario: 'android-background', now: '2027-10-12T18:10:00Z' },
    {
      name: 'android-polar-spot-pinning-unsupported',
      scenario: 'android-background',
      now: MIDSUMMER_NOON,
      async reachState(page) {
        await openLocationPicker(page);
        await page.getByRole('radio', { name: /^Reine/ }).click();
        await page.evaluate(() => (window.standIns.widgets.supportsPinning = false));
        await page.getByRole('button', { name: 'Add to Home Screen' }).click();
      },
    },
    { name: 'no-location', scenario: 'location-denied' },
  ].map((state) => ({
    route: '/settings/widget',
    reachState: (page) => page.getByTestId('medium-widget-preview').waitFor(),
    ...state,
  })),
);

defineScreenStates(
  'live-tracking',
  [
    { name: 'active', scenario: 'long-text', now: '2027-10-12T17:41:00Z', reachState: startTracking },
    { name: 'not-yet-available', now: '2027-10-12T20:00:00Z' },
    { name: 'refused', scenario: 'notifications-denied', reachState: startTracking },
    { name: 'write-error', scenario: 'disk-full', reachState: startTracking },
    {
      name: 'other-location',
      async reachState(page) {
        await startTracking(page);
        await page.getByRole('button', { name: /Change location/ }).click();
        await page.getByRole('radio', { name: /^Cabo da Roca/ }).click();
      },
    },
  ].map((state) => ({ route: '/golden-hour', ...state })),
);
