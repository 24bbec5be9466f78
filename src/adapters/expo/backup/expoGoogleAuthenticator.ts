import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import type { GoogleAuthenticator } from '../../backup/googleAuthenticator';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const SCOPES = ['openid', 'email', 'https://www.googleapis.com/auth/drive.appdata'];
// Google requires exactly one slash. The scheme is declared in app.json.
const REDIRECT_URI = 'app.pennyfern:/oauthredirect';

/** The authorization code flow with PKCE. A native client has no secret. */
export function createExpoGoogleAuthenticator(clientId: string): GoogleAuthenticator {
  return {
    async requestTokens() {
      const request = new AuthRequest({
        clientId,
        scopes: SCOPES,
        redirectUri: REDIRECT_URI,
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(DISCOVERY);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error(`authorization failed with error ${result.error?.code}`);
      }
      if (result.type !== 'success') return null;

      const { idToken, refreshToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri: REDIRECT_URI,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        DISCOVERY,
      );
      if (!idToken || !refreshToken) {
        throw new Error('token response lacks id_token or refresh_token');
      }
      return { idToken, refreshToken };
    },
  };
}
