import { z } from 'zod';

import { getCompassPoint } from '../location/bearing';
import { parseDecimal } from '../text/parseDecimal';

const BEARING_MESSAGE = 'Enter a bearing from 0 to 360, such as 299';
const SUN_HEIGHT_MESSAGE = 'Enter a height from 0 to 89, or leave it empty';
const MAX_SUN_HEIGHT_DEG = 89;

/** A number, an optional degree sign or word, and an optional compass point. */
const ANGLE_PATTERN = /^(.*?)\s*(?:[°º˚]|deg(?:rees?)?)?\s*([NESW]{1,3})?$/i;

function parseTypedAngle(text: string): { angleDeg: number | null; compassPoint: string | undefined } {
  const [, digits = '', compassPoint] = ANGLE_PATTERN.exec(text.trim()) ?? [];
  return { angleDeg: parseDecimal(digits), compassPoint: compassPoint?.toUpperCase() };
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

const bearingSchema = z.string().transform((text, context) => {
  const { angleDeg, compassPoint } = parseTypedAngle(text);
  if (angleDeg === null || angleDeg < 0 || angleDeg > 360) return rejectInput(context, BEARING_MESSAGE);

  // Compass apps name 8 points rather than 16, so "299° NW" agrees with WNW. "45° W" does not agree with NE.
  const expectedPoint = getCompassPoint(angleDeg);
  if (compassPoint && ![...compassPoint].every((letter) => expectedPoint.includes(letter))) {
    return rejectInput(
      context,
      `${angleDeg}° is ${expectedPoint}, not ${compassPoint}. Count clockwise from north`,
    );
  }
  return angleDeg % 360;
});

const sunHeightSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const { angleDeg, compassPoint } = parseTypedAngle(text);
  const isValid = angleDeg !== null && !compassPoint && angleDeg >= 0 && angleDeg <= MAX_SUN_HEIGHT_DEG;
  return isValid ? angleDeg : rejectInput(context, SUN_HEIGHT_MESSAGE);
});

export const alignmentFormSchema = z.object({ bearingDeg: bearingSchema, sunAltitudeDeg: sunHeightSchema });

export type AlignmentFormInput = z.input<typeof alignmentFormSchema>;
export type AlignmentFormOutput = z.output<typeof alignmentFormSchema>;
