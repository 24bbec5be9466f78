export interface GoogleTokens {
  idToken: string;
  refreshToken: string;
}

export interface GoogleAuthenticator {
  /** Resolves with null when the user cancels or declines. */
  requestTokens(): Promise<GoogleTokens | null>;
}
