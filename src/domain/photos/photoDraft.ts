import round from 'lodash/round';

import type { Spot } from '../spots/spot';
import type { ClockFormat } from '../time/formatClockTime';
import { formatAperture } from './cameraSettings';
import { formatCaptureTime, getCaptureIsoDate, getCaptureMinuteMs } from './captureTime';
import type { PhotoDetails } from './photo';
import { parseTimeFields, type PhotoFormValues, type PhotoTimeContext } from './photoForm';
import { getPhotoLocation } from './photoLocation';
import { prefillPhotoDetails, type PrefillSource, readCaptureTime } from './prefillPhotoDetails';

type RangeCheckedField = 'focalMm' | 'aperture' | 'iso';

/** The initial state of the editor. */
export interface PhotoDraft {
  values: PhotoFormValues;
  timeContext: PhotoTimeContext;
  /** What the file held, for each field that is empty because that value is out of range. */
  hints: Partial<Record<RangeCheckedField, string>>;
  /** The file records no capture time, so `values` has the time of the import. */
  isUndated: boolean;
}

/** Saving the draft unchanged gives `details` again, in any phone zone. */
export function createPhotoDraft(
  details: PhotoDetails,
  spots: readonly Spot[],
  phoneClock: ClockFormat,
): PhotoDraft {
  const values: PhotoFormValues = {
    title: details.title,
    kind: details.kind,
    note: details.note ?? '',
    isoDate: getCaptureIsoDate(details),
    time: formatCaptureTime(details, phoneClock.uses24HourClock),
    location: getPhotoLocation(details, spots),
    camera: details.camera ?? '',
    lens: details.lens ?? '',
    focalMm: details.focalMm === null ? '' : `${details.focalMm} mm`,
    aperture: details.aperture === null ? '' : formatAperture(details.aperture),
    shutter: details.shutter ?? '',
    iso: String(details.iso ?? ''),
  };

  // An offset that the zone does not explain came from the camera, so an edit keeps it.
  const subMinuteMs = details.takenAtMs - getCaptureMinuteMs(details);
  const zonedTime = parseTimeFields(values, { phoneClock, fixedOffsetMinutes: null, subMinuteMs });
  const fixedOffsetMinutes = zonedTime?.takenAtMs === details.takenAtMs ? null : details.utcOffsetMinutes;
  return {
    values,
    timeContext: { phoneClock, fixedOffsetMinutes, subMinuteMs },
    hints: {},
    isUndated: false,
  };
}

export function createNewPhotoDraft(
  source: PrefillSource,
  phoneClock: ClockFormat,
  nowMs: number,
): PhotoDraft {
  const { metadata, capture } = source;
  const { timeZone } = phoneClock;
  const details = prefillPhotoDetails(source, { takenAtMs: nowMs, timeZone, location: null });
  const { values, timeContext } = createPhotoDraft(details, [], phoneClock);
  const isUndated = readCaptureTime(source, timeZone) === null;
  const recordsOffset = capture !== undefined || (!isUndated && metadata.utcOffset !== null);

  function describeOmittedValue(
    field: RangeCheckedField,
    formatValue: (value: number) => string,
  ): string | undefined {
    const embeddedValue = metadata[field];
    if (embeddedValue === null || details[field] !== null) return undefined;
    return `The file says ${formatValue(embeddedValue)}, which is out of range`;
  }

  return {
    values,
    timeContext: recordsOffset
      ? { ...timeContext, fixedOffsetMinutes: details.utcOffsetMinutes }
      : timeContext,
    hints: {
      focalMm: describeOmittedValue('focalMm', (focalMm) => `${round(focalMm, 2)} mm`),
      aperture: describeOmittedValue('aperture', formatAperture),
      iso: describeOmittedValue('iso', (iso) => `ISO ${iso}`),
    },
    isUndated,
  };
}
