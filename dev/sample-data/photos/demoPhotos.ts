import type { Coordinates } from '@/domain/location/coordinates';
import type { PhotoDetails } from '@/domain/photos/photo';

import { LISBON } from '../locations';
import { SAMPLE_SCENES, type SampleScene } from './sampleScenes';

export interface DemoPhoto {
  scene: SampleScene;
  ageDays: number;
  /** From the sunrise or sunset that `details.kind` names. Negative is before it. */
  eventOffsetMinutes: number;
  coordinates: Coordinates;
  details: Pick<PhotoDetails, 'title' | 'kind' | 'focalMm' | 'aperture' | 'shutter' | 'iso' | 'note'>;
}

/** Latest first. All are in the zone of Lisbon. */
export const DEMO_PHOTOS: readonly DemoPhoto[] = [
  {
    scene: SAMPLE_SCENES.river,
    ageDays: 3,
    eventOffsetMinutes: -9,
    coordinates: LISBON,
    details: {
      title: 'Tagus on fire',
      kind: 'sunset',
      focalMm: 35,
      aperture: 8,
      shutter: '1/250',
      iso: 125,
      note: 'High cloud lit up just as the wind dropped. Come back with a longer lens.',
    },
  },
  {
    scene: SAMPLE_SCENES.fog,
    ageDays: 6,
    eventOffsetMinutes: 11,
    coordinates: { latitude: 38.7876, longitude: -9.3906 },
    details: {
      title: 'Fog over Sintra',
      kind: 'sunrise',
      focalMm: 55,
      aperture: 5.6,
      shutter: '1/500',
      iso: 200,
      note: null,
    },
  },
  {
    scene: SAMPLE_SCENES.dusk,
    ageDays: 9,
    eventOffsetMinutes: 22,
    coordinates: { latitude: 38.6877, longitude: -9.1478 },
    details: {
      title: 'After the ferry',
      kind: 'sunset',
      focalMm: 23,
      aperture: 11,
      shutter: '8s',
      iso: 125,
      note: null,
    },
  },
  {
    scene: SAMPLE_SCENES.cape,
    ageDays: 11,
    eventOffsetMinutes: -3,
    coordinates: { latitude: 38.7804, longitude: -9.4989 },
    details: {
      title: 'Cabo da Roca',
      kind: 'sunset',
      focalMm: 16,
      aperture: 9,
      shutter: '1/60',
      iso: 160,
      note: null,
    },
  },
];

/** Returns the stable id of the seeded photo at `index`. */
export function getSamplePhotoId(index: number): string {
  return `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
}
