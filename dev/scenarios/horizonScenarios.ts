import { LISBON, REINE } from '../sample-data/locations';
import { createSampleSpot, GRACA_SPOT } from '../sample-data/sampleSpots';
import type { Scenario } from './Scenario';
import { seedActiveLocation, seedSpots } from './seedStorage';

const NEARBY_SPOTS = [
  createSampleSpot(5, { ...LISBON, name: 'Jardim do Torel', latitude: 38.7193, longitude: -9.1409 }),
  createSampleSpot(6, { ...LISBON, name: 'Portas do Sol', latitude: 38.7125, longitude: -9.1302 }),
];
const FJORD_SPOT = { ...createSampleSpot(7, REINE), eastRidgeDeg: 45, westRidgeDeg: 1 };

export const HORIZON_SCENARIOS = {
  'nearby-spots': {
    description: 'Three spots within one map view',
    async prepareStandIns(standIns) {
      await seedSpots(standIns, [GRACA_SPOT, ...NEARBY_SPOTS]);
      await seedActiveLocation(standIns, GRACA_SPOT);
    },
  },
  'arctic-ridge': {
    description: 'A spot with 12-hour times whose last direct sun is after midnight in early July',
    async prepareStandIns(standIns) {
      await seedSpots(standIns, [FJORD_SPOT]);
      await seedActiveLocation(standIns, FJORD_SPOT);
      standIns.location.position = REINE;
      standIns.device.locale = {
        ...standIns.device.locale,
        timeZone: REINE.timeZone,
        uses24HourClock: false,
      };
    },
  },
  'no-map-key': {
    description: 'A build without a Google Maps key',
    prepareStandIns({ map }) {
      map.MapView = null;
    },
  },
  'map-timeout': {
    description: 'The map tiles never load',
    prepareStandIns: ({ map }) => map.setHasTiles(false),
  },
  'offline-location-denied': {
    description: 'A saved spot, with no connection and no location access',
    async prepareStandIns(standIns) {
      await seedSpots(standIns, [GRACA_SPOT]);
      await seedActiveLocation(standIns, GRACA_SPOT);
      standIns.location.permission.state = 'denied';
      standIns.network.isOnline = false;
      standIns.map.setHasTiles(false);
    },
  },
  'no-magnetometer': {
    description: 'The phone has no compass sensor',
    prepareStandIns({ heading }) {
      heading.isMagnetometerPresent = false;
    },
  },
  'no-true-heading': {
    description: 'The compass cannot determine true north',
    prepareStandIns: ({ heading }) => heading.emitHeading(-1),
  },
  'compass-uncalibrated': {
    description: 'The compass reports poor accuracy',
    prepareStandIns: ({ heading }) => heading.emitHeading(232, 0),
  },
} satisfies Record<string, Scenario>;
