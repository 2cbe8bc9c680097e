export type PhotoKind = 'sunrise' | 'sunset' | 'other';

export interface Photo {
  id: string;
  /** Relative to the documents directory, whose absolute path can change between launches on iOS. */
  filePath: string;
  /** Relative to the documents directory. */
  thumbnailPath: string;
  title: string;
  kind: PhotoKind;
  takenAtMs: number;
  /** The offset at the time and location of capture, so that the time reads the same after travel. */
  utcOffsetMinutes: number;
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
  createdAtMs: number;
}
