import { LISBON } from '../../../../dev/sample-data/locations';
import { createSampleSpot, createSampleSpots, DEMO_SPOTS } from '../../../../dev/sample-data/sampleSpots';
import { createCamera, MIN_ZOOM } from '../mapCamera';
import { listSpotMarkers } from '../spotMarkers';

const VIEWPORT = { width: 390, height: 600 };

describe('listSpotMarkers', () => {
  it('returns the spots in and around the view', () => {
    const markers = listSpotMarkers(DEMO_SPOTS, createCamera(LISBON, 9), VIEWPORT);

    expect(markers.map((marker) => marker.label)).toEqual(['Miradouro da Graça', 'Cabo da Roca']);
  });

  it('includes a spot on the other side of the antimeridian', () => {
    const spot = createSampleSpot(0, {
      name: 'East',
      latitude: -16.8,
      longitude: -179.999,
      timeZone: 'Pacific/Fiji',
    });

    expect(
      listSpotMarkers([spot], createCamera({ latitude: -16.8, longitude: 179.999 }), VIEWPORT),
    ).toHaveLength(1);
  });

  it('mounts under 50 markers for 500 spots at the lowest zoom', () => {
    const markers = listSpotMarkers(createSampleSpots(500), createCamera(LISBON, MIN_ZOOM), VIEWPORT);

    expect(markers.length).toBeLessThan(50);
  });

  it('has a marker for each of 500 spots when the map is centred on it', () => {
    const spots = createSampleSpots(500);

    const hasOwnMarker = (spot) =>
      listSpotMarkers(spots, createCamera(spot, 17), VIEWPORT).some(({ id }) => id === spot.id);

    expect(spots.every(hasOwnMarker)).toBe(true);
  });
});
