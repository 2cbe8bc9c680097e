import { TROMSO } from '../../dev/sample-data/locations';
import { defineScreenStates, type ScreenState } from '../support/defineScreenStates';

const openComparison = (page) => page.getByRole('button', { name: 'Compare my spots' }).click();
const openLastDay = (page) => page.getByRole('button', { name: /^Mon 18/ }).click();

const STATES: ScreenState[] = [
  { name: 'good' },
  { name: 'after-sunset', scenario: 'long-text', now: '2027-10-12T19:30:00Z' },
  { name: 'sunrise', reachState: (page) => page.getByRole('radio', { name: 'Sunrise' }).click() },
  { name: 'vivid', scenario: 'vivid-sky' },
  { name: 'overcast', scenario: 'overcast' },
  { name: 'incomplete', scenario: 'incomplete-forecast' },
  { name: 'polar-day', position: TROMSO, now: '2027-07-22T12:00:00Z' },
  { name: 'polar-night', position: TROMSO, now: '2027-12-21T12:00:00Z' },
  { name: 'loading', isTransient: true, scenario: 'slow-services' },
  { name: 'offline-cached', scenario: 'offline-recent-cache' },
  { name: 'offline-expired', scenario: 'offline-expired-cache' },
  { name: 'day-sheet', reachState: openLastDay },
  { name: 'day-sheet-no-data', scenario: 'incomplete-forecast', reachState: openLastDay },
  {
    name: 'day-sheet-on-horizon',
    route: '/horizon',
    async reachState(page) {
      await page.getByRole('button', { name: 'Next day' }).click();
      await page.getByRole('button', { name: /sky score 80/ }).click();
    },
  },
  { name: 'comparison', scenario: 'spots-to-compare', reachState: openComparison },
  { name: 'comparison-database-error', scenario: 'database-error', reachState: openComparison },
  { name: 'comparison-empty', scenario: 'empty', reachState: openComparison },
  {
    name: 'comparison-loading',
    isTransient: true,
    async reachState(page) {
      await page.getByText('What shapes the sky').waitFor();
      await page.evaluate(() => (window.standIns.network.behaviors.weather = 'no-response'));
      await openComparison(page);
    },
  },
  {
    name: 'comparison-offline',
    scenario: 'long-text',
    async reachState(page) {
      await page.getByText('What shapes the sky').waitFor();
      await page.evaluate(() => (window.standIns.network.isOnline = false));
      await openComparison(page);
    },
  },
];

defineScreenStates(
  'atmosphere',
  STATES.map((state) => ({ route: '/atmosphere', ...state })),
);
