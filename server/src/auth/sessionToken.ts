import { SignJWT, errors, jwtVerify } from 'jose';
import { z } from 'zod';

import { ApiError } from '../errors.js';

const ALGORITHM = 'HS256';
const ISSUER = 'pennyfern-server';
const AUDIENCE = 'pennyfern-app';

const claimsSchema = z.object({ sub: z.string(), jti: z.uuid(), exp: z.number() });

interface SessionClaims {
  sessionId: string;
  userId: string;
}

export function signSessionToken(
  { sessionId, userId }: SessionClaims,
  expiresAt: Date,
  secret: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuer(ISSUER)
    .setAudience(AUDIENCE)
    .setSubject(userId)
    .setJti(sessionId)
    .setIssuedAt()
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(secret));
}

export async function verifySessionToken(token: string, secret: string): Promise<SessionClaims> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(secret), {
      algorithms: [ALGORITHM],
      issuer: ISSUER,
      audience: AUDIENCE,
    });
    const claims = claimsSchema.parse(payload);
    return { sessionId: claims.jti, userId: claims.sub };
  } catch (error) {
    const reason = error instanceof errors.JOSEError ? error.code : 'invalid claims';
    throw new ApiError('unauthorized', `Session token rejected: ${reason}`);
  }
}
