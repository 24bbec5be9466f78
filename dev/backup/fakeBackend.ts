import type { BackupFile, ErrorCode, ErrorResponse, SignInResponse } from '../../src/api/apiTypes';

export interface FakeRequest {
  method: string;
  /** The path and the query string. */
  url: string;
  authorization?: string;
  body: Uint8Array;
}

export interface FakeResponse {
  status: number;
  body: string | Uint8Array;
}

const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  drive_scope_missing: 403,
  not_found: 404,
  length_required: 411,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  google_unavailable: 502,
  service_unavailable: 503,
  drive_full: 507,
} satisfies Record<ErrorCode, number>;

const EMAIL = 'alex@example.com';
const TOKEN_LIFETIME_SECONDS = 30 * 24 * 3600;
const NO_CONTENT: FakeResponse = { status: 204, body: '' };

function createJsonResponse<Body>(status: number, body: Body): FakeResponse {
  return { status, body: JSON.stringify(body) };
}

function createErrorResponse(code: ErrorCode): FakeResponse {
  const error = { code, message: `Simulated ${code}` };
  return createJsonResponse<ErrorResponse>(ERROR_STATUSES[code], { error });
}

/** The backup API for one user, with archives in memory. `serveFakeBackend` puts it on a port. */
export function createFakeBackend(getNow: () => Date) {
  const tokens = new Set<string>();
  const backups: { file: BackupFile; bytes: Uint8Array }[] = [];
  let nextId = 1;
  let nextErrorCode: ErrorCode | null = null;
  let nextDelayMs = 0;

  function createSession(): SignInResponse {
    const exp = Math.floor(getNow().getTime() / 1000) + TOKEN_LIFETIME_SECONDS;
    const payload = Buffer.from(JSON.stringify({ jti: nextId++, exp })).toString('base64url');
    const token = `header.${payload}.signature`;
    tokens.add(token);
    return { token, email: EMAIL };
  }

  function addBackup(bytes: Uint8Array, overrides: Partial<BackupFile> = {}): BackupFile {
    const createdAt = getNow().toISOString();
    const name = `pennyfern-${nextId++}.zip`;
    const file = { name, createdAt, schemaVersion: 1, size: bytes.length, ...overrides };
    backups.unshift({ file, bytes });
    return file;
  }

  function routeRequest({ method, url, authorization, body }: FakeRequest): FakeResponse {
    const [path = '', query] = url.split('?');
    const route = `${method} ${path}`;
    if (route === 'POST /auth/google') return createJsonResponse(200, createSession());

    const token = authorization?.replace('Bearer ', '') ?? '';
    if (!tokens.has(token)) return createErrorResponse('unauthorized');
    if (route === 'POST /auth/logout') {
      tokens.delete(token);
      return NO_CONTENT;
    }
    if (route === 'GET /backups') {
      const files = backups.map(({ file }) => file);
      return createJsonResponse(200, files);
    }
    if (route === 'POST /backups') {
      const schemaVersion = Number(new URLSearchParams(query).get('schemaVersion'));
      return createJsonResponse(201, addBackup(body, { schemaVersion }));
    }

    const backup = backups.find(({ file }) => path === `/backups/${file.name}`);
    if (!backup) return createErrorResponse('not_found');
    if (method === 'GET') return { status: 200, body: backup.bytes };
    backups.splice(backups.indexOf(backup), 1);
    return NO_CONTENT;
  }

  return {
    backups,
    tokens,
    addBackup,
    createSession,
    failNextRequest: (code: ErrorCode) => void (nextErrorCode = code),
    delayNextRequest: (delayMs: number) => void (nextDelayMs = delayMs),

    /** A delayed request has no effect, and never settles, once `signal` aborts. */
    async handleRequest(request: FakeRequest, signal: AbortSignal): Promise<FakeResponse> {
      const errorCode = nextErrorCode;
      const delayMs = nextDelayMs;
      nextErrorCode = null;
      nextDelayMs = 0;
      if (delayMs > 0) {
        await new Promise((resolve) => {
          const timeoutId = setTimeout(resolve, delayMs);
          signal.addEventListener('abort', () => clearTimeout(timeoutId));
        });
      }
      return errorCode ? createErrorResponse(errorCode) : routeRequest(request);
    },
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
