import { OAuth2Client } from 'google-auth-library';

import type { Config } from '../config.js';
import { ApiError } from '../errors.js';
import { isGoogleRequestError } from './googleErrors.js';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

// The default for every request made through the client, Drive requests included.
const REQUEST_TIMEOUT_MS = 8000;

export interface GoogleGrant {
  clientId: string;
  refreshToken: string;
}

interface GoogleIdentity {
  userId: string;
  email: string;
  clientId: string;
}

export type IdTokenVerifier = (idToken: string) => Promise<GoogleIdentity>;

// OAuth2Client is constructed directly because GoogleAuth would probe a metadata server.
function createAuthClient(config: Config, clientId?: string): OAuth2Client {
  return new OAuth2Client({
    clientId,
    endpoints: {
      oauth2TokenUrl: config.GOOGLE_TOKEN_URL,
      oauth2FederatedSignonPemCertsUrl: config.GOOGLE_CERTIFICATES_URL,
    },
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
  });
}

/** The verifier caches Google's certificates for as long as their Cache-Control allows. */
export function createIdTokenVerifier(config: Config): IdTokenVerifier {
  const authClient = createAuthClient(config);

  return async (idToken) => {
    const ticket = await authClient
      .verifyIdToken({ idToken, audience: config.GOOGLE_CLIENT_IDS })
      .catch((error: unknown) => {
        if (isGoogleRequestError(error)) throw error;
        // The original message is dropped because it contains the token.
        throw new ApiError('unauthorized', 'ID token failed verification');
      });
    const payload = ticket.getPayload();
    if (!payload?.email) throw new ApiError('unauthorized', 'ID token has no email claim');
    return { userId: payload.sub, email: payload.email, clientId: payload.aud };
  };
}

/** Returns a client with a new access token, which it renews if a transfer outlasts it. */
export async function authorizeDriveClient(
  config: Config,
  { clientId, refreshToken }: GoogleGrant,
): Promise<OAuth2Client> {
  const authClient = createAuthClient(config, clientId);
  authClient.setCredentials({ refresh_token: refreshToken });
  const { credentials } = await authClient.refreshAccessToken();
  if (!credentials.scope?.split(' ').includes(DRIVE_SCOPE)) {
    throw new ApiError('drive_scope_missing', `Granted scopes do not include ${DRIVE_SCOPE}`);
  }
  return authClient;
}
