import type { z } from 'zod';

import { createRequestError } from '../errors.js';

/** The error names each invalid field and never repeats its value. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    (issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`,
  );
  throw createRequestError('invalid_request', problems.join('; '));
}
