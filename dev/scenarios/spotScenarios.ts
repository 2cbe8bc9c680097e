import { storedActiveLocation } from '@/data/storage/preferences';

import { LISBON, REYKJAVIK } from '../sample-data/locations';
import { createSampleSpot, DEMO_SPOTS, GRACA_SPOT } from '../sample-data/sampleSpots';
import type { Scenario } from './Scenario';
import { seedEarnedProgress } from './seedProgress';
import { seedActiveLocation, seedSpots } from './seedStorage';

const VALLEY_SPOT = createSampleSpot(4, {
  name: 'Lauterbrunnen valley',
  latitude: 46.59,
  longitude: 7.91,
  timeZone: 'Europe/Zurich',
  eastRidgeDeg: 24,
  westRidgeDeg: 10,
});

export const SPOT_SCENARIOS = {
  ridge: {
    description: 'The active spot has a 24° eastern and a 10° western ridge',
    async prepareStandIns(standIns) {
      await seedSpots(standIns, [VALLEY_SPOT]);
      await seedActiveLocation(standIns, VALLEY_SPOT);
    },
  },
  'varied-spots': {
    description:
      'Spots with notes, ridges and other zones; in June also polar day and a sunset after midnight',
    async prepareStandIns(standIns) {
      await seedSpots(standIns, [...DEMO_SPOTS, VALLEY_SPOT, createSampleSpot(5, REYKJAVIK)]);
      await seedActiveLocation(standIns, GRACA_SPOT);
      await seedEarnedProgress(standIns);
    },
  },
  'location-withdrawn': {
    description: 'Location access was turned off after a position had been stored',
    async prepareStandIns({ location, storage }) {
      location.permission.state = 'blocked';
      await storedActiveLocation.writeValue(storage.keyValueStore, {
        ...LISBON,
        name: 'Current location',
        source: 'position',
        spotId: null,
      });
    },
  },
  'unknown-zone': {
    description: 'No connection, and the phone does not know the zone of the active spot',
    async prepareStandIns(standIns) {
      const spot = { ...GRACA_SPOT, timeZone: 'Europe/Unknown' };
      await seedSpots(standIns, [spot]);
      await seedActiveLocation(standIns, spot);
      standIns.network.isOnline = false;
    },
  },
  'spots-without-position': {
    description: 'Saved spots, and location access is off',
    async prepareStandIns(standIns) {
      await seedSpots(standIns, DEMO_SPOTS);
      await seedActiveLocation(standIns, GRACA_SPOT);
      standIns.location.permission.state = 'blocked';
    },
  },
} satisfies Record<string, Scenario>;
