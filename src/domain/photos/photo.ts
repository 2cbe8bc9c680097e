export const PHOTO_KINDS = ['sunrise', 'sunset', 'other'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = {
  sunrise: 'Sunrise',
  sunset: 'Sunset',
  other: 'Other',
};

/** Relative to the documents directory, whose absolute path can change between launches on iOS. */
export interface PhotoPaths {
  filePath: string;
  thumbnailPath: string;
}

export interface CaptureTime {
  takenAtMs: number;
  /** The offset at the time and location of capture, so that the time reads the same after travel. */
  utcOffsetMinutes: number;
}

/** The fields that the user can edit. */
export interface PhotoDetails extends CaptureTime {
  title: string;
  kind: PhotoKind;
  latitude: number | null;
  longitude: number | null;
  spotId: string | null;
  camera: string | null;
  lens: string | null;
  focalMm: number | null;
  aperture: number | null;
  shutter: string | null;
  iso: number | null;
  note: string | null;
}

export interface Photo extends PhotoPaths, PhotoDetails {
  id: string;
  createdAtMs: number;
}
