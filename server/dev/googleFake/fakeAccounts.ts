import { SignJWT } from 'jose';
import { createHash, generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';

import { DRIVE_SCOPE } from '../../src/google/oauth.js';

export const FAKE_CLIENT_IDS = ['ios.apps.example', 'android.apps.example'] as const;

const KEY_ID = 'fake-key';
const defaultKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

export interface FakeGrant {
  email: string;
  clientId: string;
  scopes: string[];
}

interface IdTokenOverrides {
  issuer?: string;
  expiresAt?: Date;
  privateKey?: KeyObject;
}

/** Google's accounts: issues ID tokens, and tracks refresh and access tokens in memory. */
export class FakeAccounts {
  private readonly grantsByRefreshToken = new Map<string, FakeGrant>();
  private readonly grantsByAccessToken = new Map<string, FakeGrant>();

  getCertificates(): Record<string, string> {
    const pem = defaultKeyPair.publicKey.export({ type: 'spki', format: 'pem' });
    return { [KEY_ID]: pem.toString() };
  }

  signIdToken(
    { email, clientId }: Pick<FakeGrant, 'email' | 'clientId'>,
    overrides: IdTokenOverrides = {},
  ): Promise<string> {
    return new SignJWT({ email, email_verified: true, azp: clientId })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setIssuer(overrides.issuer ?? 'https://accounts.google.com')
      .setAudience(clientId)
      .setSubject(createHash('sha256').update(email).digest('hex').slice(0, 21))
      .setIssuedAt()
      .setExpirationTime(overrides.expiresAt ?? '1h')
      .sign(overrides.privateKey ?? defaultKeyPair.privateKey);
  }

  /** Returns what the app holds after Google's consent screen and the code exchange. */
  async signIn(email: string, overrides: Partial<Omit<FakeGrant, 'email'>> = {}) {
    const grant: FakeGrant = {
      email,
      clientId: FAKE_CLIENT_IDS[0],
      scopes: ['openid', 'https://www.googleapis.com/auth/userinfo.email', DRIVE_SCOPE],
      ...overrides,
    };
    const refreshToken = `fake-refresh-token-${randomUUID()}`;
    this.grantsByRefreshToken.set(refreshToken, grant);
    return { idToken: await this.signIdToken(grant), refreshToken };
  }

  revokeRefreshToken(refreshToken: string): void {
    this.grantsByRefreshToken.delete(refreshToken);
  }

  issueAccessToken(grant: FakeGrant): string {
    const accessToken = `fake-access-token-${randomUUID()}`;
    this.grantsByAccessToken.set(accessToken, grant);
    return accessToken;
  }

  findGrantByRefreshToken(refreshToken: string): FakeGrant | undefined {
    return this.grantsByRefreshToken.get(refreshToken);
  }

  findGrantByAccessToken(accessToken: string): FakeGrant | undefined {
    return this.grantsByAccessToken.get(accessToken);
  }
}
