import type { Page } from '@playwright/test';

import { SVALBARD, TROMSO } from '../../dev/sample-data/locations';
import { defineScreenStates } from '../support/defineScreenStates';

const MIDSUMMER_NOON = '2027-06-21T10:00:00Z';

function startTracking(page: Page) {
  return page.getByRole('button', { name: 'Start live tracking' }).click();
}

defineScreenStates(
  'reminders',
  [
    { name: 'off' },
    { name: 'on', scenario: 'reminders-on' },
    { name: 'denied', scenario: 'notifications-denied' },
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
  ].map((state) => ({ route: '/golden-hour', ...state })),
);
