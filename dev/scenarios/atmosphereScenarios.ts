import { LISBON } from '../sample-data/locations';
import { createSampleSpot, DEMO_SPOTS, GRACA_SPOT } from '../sample-data/sampleSpots';
import { getIncompleteWeather, getVividWeather } from '../sample-data/weatherPatterns';
import type { Scenario } from './Scenario';
import { seedEarnedProgress } from './seedProgress';
import { seedActiveLocation, seedSpots } from './seedStorage';

const LISBON_AREA_SPOTS = [
  { name: 'Cristo Rei', latitude: 38.6786, longitude: -9.1713 },
  { name: 'Torre de Belém', latitude: 38.6916, longitude: -9.216 },
  { name: 'Costa da Caparica', latitude: 38.6446, longitude: -9.2356 },
  { name: 'Praia do Guincho', latitude: 38.7326, longitude: -9.4727 },
  { name: 'Azenhas do Mar', latitude: 38.8407, longitude: -9.4618 },
  { name: 'Cabo Espichel', latitude: 38.4197, longitude: -9.2156 },
  { name: 'Ericeira', latitude: 38.9627, longitude: -9.4156 },
  { name: 'Carrasqueira pier', latitude: 38.4127, longitude: -8.7586 },
  { name: 'Nazaré lighthouse', latitude: 39.6045, longitude: -9.0849 },
].map((place, index) => createSampleSpot(DEMO_SPOTS.length + index, { ...place, timeZone: LISBON.timeZone }));

export const ATMOSPHERE_SCENARIOS = {
  'vivid-sky': {
    description: 'Every sunrise and sunset scores 80',
    prepareStandIns({ network }) {
      network.weatherPattern = getVividWeather;
    },
  },
  'incomplete-forecast': {
    description: 'The forecast has null values, and no cloud from the sixth day',
    prepareStandIns({ network }) {
      network.weatherPattern = getIncompleteWeather;
    },
  },
  'spots-to-compare': {
    description: 'Twelve spots, eleven of them near Lisbon',
    async prepareStandIns(standIns) {
      await seedSpots(standIns, [...DEMO_SPOTS, ...LISBON_AREA_SPOTS]);
      await seedActiveLocation(standIns, GRACA_SPOT);
      await seedEarnedProgress(standIns);
    },
  },
} satisfies Record<string, Scenario>;
