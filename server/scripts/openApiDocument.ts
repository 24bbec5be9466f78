import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { ERROR_DEFINITIONS } from '../src/errors.js';
import {
  ARCHIVE_CONTENT_TYPE,
  MAX_ARCHIVE_BYTES,
  backupFileSchema,
  backupParametersSchema,
  errorResponseSchema,
  healthResponseSchema,
  signInRequestSchema,
  signInResponseSchema,
  uploadQuerySchema,
  type ErrorCode,
} from '../src/schemas.js';

const BEARER_SECURITY = [{ bearerAuth: [] }];
const ARCHIVE_CONTENT = {
  [ARCHIVE_CONTENT_TYPE]: { schema: { type: 'string', format: 'binary' } },
} as const;
const COMMON_ERROR_CODES: ErrorCode[] = [
  'unauthorized',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];
const GOOGLE_ERROR_CODES: ErrorCode[] = [
  ...COMMON_ERROR_CODES,
  'drive_scope_missing',
  'google_unavailable',
];

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeErrors(codes: ErrorCode[]) {
  return Object.fromEntries(
    codes.map((code) => [ERROR_DEFINITIONS[code].status, describeJson(code, errorResponseSchema)]),
  );
}

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();

  registry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });

  registry.registerPath({
    method: 'post',
    path: '/auth/google',
    operationId: 'signInWithGoogle',
    summary: 'Exchange Google tokens for a session token',
    request: { body: { required: true, ...describeJson('Google tokens', signInRequestSchema) } },
    responses: {
      200: describeJson('Signed in', signInResponseSchema),
      ...describeErrors([...GOOGLE_ERROR_CODES, 'invalid_request', 'payload_too_large']),
    },
  });

  registry.registerPath({
    method: 'post',
    path: '/auth/logout',
    operationId: 'signOut',
    summary: 'Delete the session and its refresh token',
    security: BEARER_SECURITY,
    responses: { 204: { description: 'Signed out' }, ...describeErrors(COMMON_ERROR_CODES) },
  });

  registry.registerPath({
    method: 'get',
    path: '/backups',
    operationId: 'listBackups',
    summary: 'List backups, newest first',
    security: BEARER_SECURITY,
    responses: {
      200: describeJson('All backups of the user', z.array(backupFileSchema)),
      ...describeErrors(GOOGLE_ERROR_CODES),
    },
  });

  registry.registerPath({
    method: 'post',
    path: '/backups',
    operationId: 'uploadBackup',
    summary: 'Upload a backup',
    security: BEARER_SECURITY,
    request: {
      query: uploadQuerySchema,
      body: {
        required: true,
        description: `Zip of at most ${MAX_ARCHIVE_BYTES} bytes. Content-Length is required.`,
        content: ARCHIVE_CONTENT,
      },
    },
    responses: {
      201: describeJson('Stored in Google Drive', backupFileSchema),
      ...describeErrors([
        ...GOOGLE_ERROR_CODES,
        'invalid_request',
        'length_required',
        'payload_too_large',
        'unsupported_media_type',
        'drive_full',
      ]),
    },
  });

  registry.registerPath({
    method: 'get',
    path: '/backups/{name}',
    operationId: 'downloadBackup',
    summary: 'Download a backup',
    security: BEARER_SECURITY,
    request: { params: backupParametersSchema },
    responses: {
      200: { description: 'The archive', content: ARCHIVE_CONTENT },
      ...describeErrors([...GOOGLE_ERROR_CODES, 'invalid_request', 'not_found']),
    },
  });

  registry.registerPath({
    method: 'delete',
    path: '/backups/{name}',
    operationId: 'deleteBackup',
    summary: 'Delete a backup permanently',
    security: BEARER_SECURITY,
    request: { params: backupParametersSchema },
    responses: {
      204: { description: 'Deleted' },
      ...describeErrors([...GOOGLE_ERROR_CODES, 'invalid_request', 'not_found']),
    },
  });

  registry.registerPath({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check the server and its database connection',
    responses: {
      200: describeJson('Healthy', healthResponseSchema),
      ...describeErrors(['service_unavailable']),
    },
  });

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pennyfern backup API', version: '1.0.0' },
  });
}
