import { z } from 'zod';

/** Accepts a number from `minimum` to `maximum`, and reports `message` for anything else. */
export function createRangeSchema(minimum: number, maximum: number, message: string): z.ZodNumber {
  return z.number(message).min(minimum, message).max(maximum, message);
}
