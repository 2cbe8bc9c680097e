import round from 'lodash/round';
import { z } from 'zod';

import { RADIANS_PER_DEGREE } from '../math/angles';
import { createRangeSchema } from '../math/createRangeSchema';
import { parseDecimal } from '../text/parseDecimal';
import { type LengthUnit, parseLength } from '../text/parseLength';
import type { UnitSystem } from '../units/formatMeasurement';

export const MAX_RIDGE_DEG = 45;

export const RIDGE_UNITS: Record<UnitSystem, { height: LengthUnit; distance: LengthUnit }> = {
  metric: { height: 'm', distance: 'km' },
  imperial: { height: 'ft', distance: 'mi' },
};

interface RidgeMeasurements {
  height: string;
  distance: string;
}

/** Parses a typed angle, with or without a degree sign. Blank text is a flat horizon, and gives null. */
export const ridgeAngleSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : (parseDecimal(text.replace(/[°º˚]$|deg(rees?)?$/i, '')) ?? NaN)))
  .pipe(createRangeSchema(0, MAX_RIDGE_DEG, `Enter an angle from 0 to ${MAX_RIDGE_DEG}°`).nullable());

/** Returns the elevation angle to 0.1°. The Earth's curvature, 0.045° for each 10 km, is neglected. */
function computeRidgeAngleDeg(heightMeters: number, distanceMeters: number): number {
  return round(Math.atan2(heightMeters, distanceMeters) / RADIANS_PER_DEGREE, 1);
}

function createLengthSchema(defaultUnit: LengthUnit): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const length = parseLength(text, defaultUnit);
    if (length.status === 'valid' && length.meters > 0) return length.meters;

    context.addIssue(
      length.status === 'ambiguous'
        ? `“${text.trim()}” could be thousands or a decimal. Leave out the separator, or use two decimals at most`
        : 'Enter a number above 0',
    );
    return z.NEVER;
  });
}

/** Converts a ridge's height above the viewer and its horizontal distance to its angle in degrees. */
export function createRidgeMeasurementsSchema(
  unitSystem: UnitSystem,
): z.ZodType<{ angleDeg: number }, RidgeMeasurements> {
  const units = RIDGE_UNITS[unitSystem];
  return z
    .object({ height: createLengthSchema(units.height), distance: createLengthSchema(units.distance) })
    .transform(({ height, distance }) => ({ angleDeg: computeRidgeAngleDeg(height, distance) }))
    .refine(({ angleDeg }) => angleDeg <= MAX_RIDGE_DEG, {
      path: ['distance'],
      error: `That is steeper than ${MAX_RIDGE_DEG}°. The distance must be at least the height`,
    });
}
