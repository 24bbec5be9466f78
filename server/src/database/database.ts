import pg from 'pg';
import type { Logger } from 'pino';

import { ApiError, getErrorMessage } from '../errors.js';

const TIMEOUT_MS = 5000;
// Connection exception, invalid authorization, missing database, no resources, operator action.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|53|57)/;

export interface Database {
  query<Row extends pg.QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  close(): Promise<void>;
}

function isUnavailableError(error: unknown): boolean {
  const isNetworkError = !(error instanceof pg.DatabaseError);
  return isNetworkError || UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // Without a listener, a terminated idle connection would crash the process. The pool replaces it.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Database connection lost'));

  return {
    async query<Row extends pg.QueryResultRow>(sql: string, parameters?: unknown[]) {
      try {
        return (await pool.query<Row>(sql, parameters)).rows;
      } catch (error) {
        if (!isUnavailableError(error)) throw error;
        throw new ApiError('service_unavailable', `Query failed: ${getErrorMessage(error)}`);
      }
    },
    close: () => pool.end(),
  };
}
