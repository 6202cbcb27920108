import { Platform } from 'react-native';
import { type ProviderOption, RETURN_ADDRESSES, type SocialStart } from '@bowls/domain/accounts';

export interface ProviderAnswer {
  idToken: string;
  displayName?: string;
}

/** A sign-in that has gone to a provider and not yet come back. */
export interface Visit extends SocialStart {
  provider: ProviderOption;
  /** The screen to open afterwards. */
  next?: string;
}

async function askApple({ nonceHash }: Visit): Promise<ProviderAnswer | null> {
  const { signInAsync, AppleAuthenticationScope: Scope } = await import('expo-apple-authentication');
  try {
    const { identityToken, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [Scope.EMAIL, Scope.FULL_NAME],
    });
    return {
      idToken: identityToken ?? '',
      displayName: [fullName?.givenName, fullName?.familyName].join(' ').trim(),
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function askInBrowser({ provider, url, state }: Visit): Promise<ProviderAnswer | null> {
  const { AuthRequest } = await import('expo-auth-session');
  // The server has built the address. The request is here to wait for the answer and check its state.
  const request = new AuthRequest({
    clientId: provider.id,
    redirectUri: RETURN_ADDRESSES.phone,
    state,
    usePKCE: false,
  });
  const result = await request.promptAsync({ authorizationEndpoint: url }, { url });
  if (result.type === 'error')
    throw new Error(`Signing in with ${provider.name} did not work. Please try again.`);
  return result.type === 'success' && result.params.idToken
    ? { idToken: result.params.idToken, displayName: result.params.displayName }
    : null;
}

/** Null if the member backs out. */
export const askProvider = (visit: Visit) =>
  Platform.OS === 'ios' && visit.provider.appleSheet ? askApple(visit) : askInBrowser(visit);

/** Only a browser leaves the app to visit a provider. */
export const returnedVisit = (): { visit: Visit; answer: ProviderAnswer } | null => null;
