import { NORTH_POLE, QUITO, REYKJAVIK, SVALBARD, TROMSO } from '../../dev/sample-data/locations';
import { defineScreenStates } from '../support/defineScreenStates';

defineScreenStates('horizon', [
  { name: 'today' },
  { name: 'ridge-far-from-phone', scenario: 'ridge', now: '2027-10-15T11:00:00Z' },
  { name: 'ridge-after-midnight', scenario: 'arctic-ridge', now: '2027-07-05T10:00:00Z' },
  {
    name: 'equator-facing-sunset',
    scenario: 'empty',
    position: QUITO,
    now: '2027-03-20T15:00:00Z',
    async reachState(page) {
      await page.evaluate(() => window.standIns.heading.emitHeading(270));
      await page.getByText('You’re facing the sunset').waitFor();
    },
  },
  { name: 'north-pole', scenario: 'empty', position: NORTH_POLE },
  {
    name: 'planned-12-hour',
    scenario: 'long-text',
    reachState: (page) => page.getByRole('button', { name: 'Next day' }).click(),
  },
  {
    name: 'polar-day-uncalibrated',
    scenario: 'compass-uncalibrated',
    position: SVALBARD,
    now: '2027-06-21T12:00:00Z',
    reachState: (page) => page.getByText('Calibrate the compass').waitFor(),
  },
  {
    name: 'polar-night-no-magnetometer',
    scenario: 'no-magnetometer',
    position: TROMSO,
    now: '2027-12-21T11:00:00Z',
  },
  {
    name: 'planned-no-true-heading',
    scenario: 'no-true-heading',
    position: REYKJAVIK,
    now: '2027-06-20T12:00:00Z',
    reachState: (page) => page.getByRole('button', { name: 'Next day' }).click(),
  },
  { name: 'no-map-key', scenario: 'no-map-key', now: '2027-10-12T22:00:00Z' },
  {
    name: 'map-loading',
    isTransient: true,
    scenario: 'map-timeout',
    reachState: (page) => page.getByText('Loading the map…').waitFor(),
  },
  {
    name: 'full-screen-map-timeout',
    route: '/map',
    scenario: 'map-timeout',
    reachState: (page) => page.getByText(/The map hasn’t loaded/).waitFor(),
  },
  {
    name: 'offline-no-permission',
    scenario: 'offline-location-denied',
    reachState: (page) => page.getByText(/The map hasn’t loaded/).waitFor(),
  },
  {
    name: 'full-screen-satellite',
    route: '/map',
    scenario: 'nearby-spots',
    reachState: (page) => page.getByRole('button', { name: 'Show the satellite map' }).click(),
  },
  { name: 'long-text', scenario: 'long-text' },
]);
