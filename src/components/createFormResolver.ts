import { type FieldValues, get, type Resolver, set } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form against `schema`, and reports the first issue of each field. Metro resolves
 * `@hookform/resolvers/zod` to CommonJS, so that package would bundle a second copy of react-hook-form.
 */
export function createFormResolver<Output, Values extends FieldValues>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors = {};
    for (const { path, code, message } of result.error.issues) {
      const fieldName = path.join('.');
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}
