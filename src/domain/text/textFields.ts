import { z } from 'zod';

import { formatInteger } from '../units/formatMeasurement';

const MAX_NOTE_LENGTH = 2000;

export function describeMaxLength(maxLength: number): string {
  return `Use at most ${formatInteger(maxLength)} characters`;
}

/** A form field whose blank value is null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(maxLength, describeMaxLength(maxLength))
    .transform((text) => text || null);
}

export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);
