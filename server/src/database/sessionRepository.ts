import type { Database } from './database.js';

export interface SessionRow {
  id: string;
  userId: string;
  googleClientId: string;
  encryptedRefreshToken: Buffer;
  expiresAt: Date;
}

/** Inserts the session, and its user on the first sign-in. */
export async function insertSession(database: Database, session: SessionRow): Promise<void> {
  await database.query(
    `WITH inserted_user AS (INSERT INTO users (id) VALUES ($2) ON CONFLICT DO NOTHING)
     INSERT INTO sessions (id, user_id, google_client_id, encrypted_refresh_token, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      session.id,
      session.userId,
      session.googleClientId,
      session.encryptedRefreshToken,
      session.expiresAt,
    ],
  );
}

export async function findActiveSession(
  database: Database,
  sessionId: string,
  userId: string,
): Promise<SessionRow | undefined> {
  const [session] = await database.query<SessionRow>(
    `SELECT id, user_id AS "userId", google_client_id AS "googleClientId",
            encrypted_refresh_token AS "encryptedRefreshToken", expires_at AS "expiresAt"
     FROM sessions
     WHERE id = $1 AND user_id = $2 AND expires_at > now()`,
    [sessionId, userId],
  );
  return session;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}
