import { HOUR_MS } from '@/domain/time/units';

import { LISBON, NEW_YORK } from '../sample-data/locations';
import { createSampleSpot, createSampleSpots, DEMO_SPOTS, GRACA_SPOT } from '../sample-data/sampleSpots';
import { getOvercastWeather } from '../sample-data/weatherPatterns';
import type { StandIns } from '../stand-ins/createStandIns';
import { FAILURE_RESPONSES } from '../stand-ins/network/networkStandIn';
import type { Scenario } from './Scenario';
import { seedDemoPhotos, seedSamplePhotos } from './seedPhotos';
import { seedEarnedProgress } from './seedProgress';
import { seedActiveLocation, seedForecastCache, seedSpots } from './seedStorage';

const LONG_NAME_SPOT = createSampleSpot(3, {
  ...LISBON,
  name: 'Miradouro Sophia de Mello Breyner Andresen, by the west wall',
});

async function prepareDemo(standIns: StandIns): Promise<void> {
  await seedSpots(standIns, DEMO_SPOTS);
  await seedActiveLocation(standIns, GRACA_SPOT);
  await seedDemoPhotos(standIns);
  await seedEarnedProgress(standIns);
}

function createOfflineCacheScenario(ageHours: number): Scenario {
  return {
    description: `No connection; the forecast is ${ageHours} hours old`,
    async prepareStandIns(standIns) {
      await seedForecastCache(standIns, ageHours * HOUR_MS);
      standIns.network.isOnline = false;
    },
  };
}

function createJournalScenario(photoCount: number, spotCount: number): Scenario {
  return {
    description: `${photoCount} photos and ${spotCount} spots`,
    async prepareStandIns(standIns) {
      await seedSpots(standIns, createSampleSpots(spotCount));
      await seedSamplePhotos(standIns, photoCount);
      await seedEarnedProgress(standIns);
    },
  };
}

export const CORE_SCENARIOS = {
  demo: { description: 'Spots, photos and a varied forecast', prepareStandIns: prepareDemo },
  empty: { description: 'Nothing saved yet', prepareStandIns() {} },
  'long-text': {
    description: 'A 60-character name, 12-hour times and a phone in New York',
    async prepareStandIns(standIns) {
      await prepareDemo(standIns);
      await seedSpots(standIns, [LONG_NAME_SPOT]);
      await seedActiveLocation(standIns, LONG_NAME_SPOT);
      standIns.device.locale = {
        timeZone: NEW_YORK.timeZone,
        uses24HourClock: false,
        unitSystem: 'imperial',
      };
    },
  },
  'location-denied': {
    description: 'Location access is off',
    prepareStandIns({ location }) {
      location.permission.state = 'blocked';
    },
  },
  'no-position-fix': {
    description: 'The position request never answers',
    prepareStandIns({ location }) {
      location.position = 'no-response';
    },
  },
  'sun-times-error': {
    description: 'The sun-times service fails',
    prepareStandIns({ network }) {
      network.behaviors.sunTimes = FAILURE_RESPONSES.serverError;
    },
  },
  overcast: {
    description: '90% low cloud',
    prepareStandIns({ network }) {
      network.weatherPattern = getOvercastWeather;
    },
  },
  offline: {
    description: 'Saved spots, no connection and no cache',
    async prepareStandIns(standIns) {
      await prepareDemo(standIns);
      standIns.network.isOnline = false;
    },
  },
  'offline-recent-cache': createOfflineCacheScenario(2),
  'offline-expired-cache': createOfflineCacheScenario(50),
  'slow-services': {
    description: 'No service answers before the timeout',
    prepareStandIns({ network }) {
      network.behaviors = { weather: 'no-response', sunTimes: 'no-response', placeSearch: 'no-response' };
    },
  },
  'medium-journal': createJournalScenario(500, 50),
  'large-journal': createJournalScenario(5000, 500),
  'disk-full': {
    description: 'Every write fails',
    async prepareStandIns(standIns) {
      await prepareDemo(standIns);
      standIns.storage.isDiskFull = true;
    },
  },
  'database-error': {
    description: 'The database does not open',
    prepareStandIns({ storage }) {
      storage.canOpenDatabase = false;
    },
  },
  'database-newer': {
    description: 'The database is from a newer version',
    async prepareStandIns({ storage }) {
      const database = await storage.openDatabase();
      await database.execAsync('PRAGMA user_version = 999');
    },
  },
  'startup-error': {
    description: 'The settings cannot be read',
    prepareStandIns({ storage }) {
      storage.canReadKeyValues = false;
    },
  },
  'live-services': {
    description: 'Calls the real weather, sun-times and search services',
    prepareStandIns({ network }) {
      // Without the app's headers, a browser needs no CORS preflight and identifies itself.
      network.fetch = (url, { signal }) => fetch(url, { signal });
    },
  },
} satisfies Record<string, Scenario>;
