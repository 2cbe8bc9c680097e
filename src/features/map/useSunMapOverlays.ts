import { useMemo } from 'react';

import type { Size } from '@/domain/charts/geometry';
import type { ActiveLocation } from '@/domain/location/location';
import type { MapCamera } from '@/domain/map/mapCamera';
import { type MapOverlays, mergeOverlays } from '@/domain/map/mapOverlays';
import { createOverlayFrame } from '@/domain/map/overlayFrame';
import { listSpotMarkers } from '@/domain/map/spotMarkers';
import { buildDayOverlays, buildSunOverlays } from '@/domain/map/sunOverlays';
import { computeSunPath } from '@/domain/map/sunPath';
import { buildTargetOverlays } from '@/domain/map/targetOverlays';
import { useAppStore } from '@/state/AppContext';
import { useAlignmentQuery } from '@/state/hooks/useAlignmentQuery';
import { useDisplayedSunPosition } from '@/state/hooks/useDisplayedSunPosition';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';
import { useSunDay } from '@/state/hooks/useSunDays';

/** A slider movement recomputes only the sun's marker and line; the other overlays keep their identity. */
export function useSunMapOverlays(location: ActiveLocation, camera: MapCamera, viewport: Size): MapOverlays {
  const { isoDate } = useSelectedDate(location.timeZone);
  const sunDay = useSunDay(location, isoDate);
  const clockFormat = useClockFormat(location.timeZone);
  const sunPosition = useDisplayedSunPosition(location);
  const target = useAlignmentQuery(location);
  const spots = useAppStore('spots', (state) => state.spots);

  const frame = useMemo(
    () => createOverlayFrame(location, camera.zoom, viewport),
    [location, camera.zoom, viewport],
  );
  const sunPath = useMemo(
    () => computeSunPath(location, sunDay, clockFormat),
    [location, sunDay, clockFormat],
  );
  const dayOverlays = useMemo(() => buildDayOverlays(frame, sunDay, sunPath), [frame, sunDay, sunPath]);
  const targetOverlays = useMemo(() => (target ? buildTargetOverlays(frame, target) : {}), [frame, target]);
  const spotMarkers = useMemo(() => {
    // The viewpoint marker represents the active spot.
    const otherSpots = spots.filter((spot) => spot.id !== location.spotId);
    return listSpotMarkers(otherSpots, camera, viewport);
  }, [spots, location.spotId, camera, viewport]);

  return mergeOverlays([
    dayOverlays,
    targetOverlays,
    buildSunOverlays(frame, sunPosition),
    { markers: spotMarkers },
  ]);
}
