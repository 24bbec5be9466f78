import { z } from 'zod';

export const MAX_JSON_BODY_BYTES = 16 * 1024;
export const MAX_ARCHIVE_BYTES = 500 * 1024 * 1024;
export const ARCHIVE_CONTENT_TYPE = 'application/zip';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'drive_scope_missing',
    'not_found',
    'length_required',
    'payload_too_large',
    'unsupported_media_type',
    'rate_limited',
    'internal_error',
    'google_unavailable',
    'service_unavailable',
    'drive_full',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export const signInRequestSchema = z
  .object({ idToken: z.string().min(1).max(8192), refreshToken: z.string().min(1).max(2048) })
  .meta({ id: 'SignInRequest' });

export const signInResponseSchema = z
  .object({
    token: z.string().meta({ description: 'JWT with an `exp` claim, sent as a Bearer token.' }),
    email: z.string(),
  })
  .meta({ id: 'SignInResponse' });

// The pattern admits no quote or backslash, so a name is safe inside a Drive `q` expression.
const backupNameSchema = z
  .string()
  .regex(/^pennyfern-\d{8}T\d{6}Z-[0-9a-f]{8}\.zip$/)
  .meta({ example: 'pennyfern-20270110T093000Z-1a2b3c4d.zip' });

export const backupFileSchema = z
  .object({
    name: backupNameSchema,
    createdAt: z.iso.datetime(),
    schemaVersion: z.int().min(1),
    size: z.int().min(0).meta({ description: 'Size of the archive in bytes.' }),
  })
  .meta({ id: 'BackupFile' });

export const backupParametersSchema = z.object({ name: backupNameSchema });

export const uploadQuerySchema = z.object({
  schemaVersion: z.coerce.number().int().min(1).max(1_000_000),
});

export const healthResponseSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'HealthResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
export type BackupFile = z.infer<typeof backupFileSchema>;
export type HealthResponse = z.infer<typeof healthResponseSchema>;
