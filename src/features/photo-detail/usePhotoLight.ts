import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { getCaptureIsoDate } from '@/domain/photos/captureTime';
import type { CaptureTime } from '@/domain/photos/photo';
import { describePhotoLight, type PhotoLight } from '@/domain/photos/photoLight';
import { addDays } from '@/domain/time/isoDate';
import { useSunDays } from '@/state/hooks/useSunDays';

export function usePhotoLight(captureTime: CaptureTime, location: ZonedCoordinates): PhotoLight {
  const sunDays = useSunDays(location, addDays(getCaptureIsoDate(captureTime), -1), 3);
  return describePhotoLight(captureTime, location, sunDays);
}
