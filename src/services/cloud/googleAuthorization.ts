import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';

import type { SignInResult } from './cloudFiles';

/** Grants the app's own hidden directory, and none of the user's other Drive files. */
const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

interface GoogleAuthorization {
  signIn(): Promise<SignInResult>;
  /** Resolves with null when signed out. Play services caches the token until it expires. */
  getAccessToken(): Promise<string | null>;
  /** Resolves with a token other than `rejectedToken`, or null when signed out. */
  refreshAccessToken(rejectedToken: string): Promise<string | null>;
}

/** The consent screen lets the user sign in and leave Drive unchecked. */
function hasDriveAccess(user: User | null): boolean {
  return user?.scopes.includes(APP_DATA_SCOPE) ?? false;
}

export function createGoogleAuthorization(): GoogleAuthorization {
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
  let pendingRefresh: Promise<string | null> | null = null;

  async function getAccessToken(): Promise<string | null> {
    const { data: user } = await GoogleSignin.signInSilently();
    return hasDriveAccess(user) ? (await GoogleSignin.getTokens()).accessToken : null;
  }

  return {
    getAccessToken,

    async signIn() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // With a cached account, `signIn` would show neither the account list nor the consent screen.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return 'cancelled';
      return hasDriveAccess(response.data) ? 'signedIn' : 'unavailable';
    },

    refreshAccessToken(rejectedToken) {
      // The native module rejects a token request when another one starts, so callers share one.
      pendingRefresh ??= GoogleSignin.clearCachedAccessToken(rejectedToken)
        .then(getAccessToken)
        .finally(() => (pendingRefresh = null));
      return pendingRefresh;
    },
  };
}
