import { APP_URL_PREFIX } from '@fuel-fleet/domain/auth';
import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Routes } from '../routes/routes.ts';
import type { Audience } from './screen-definition.ts';

const SIGNED_OUT_CONFIG: LinkingOptions<Routes>['config'] = {
  initialRouteName: 'Welcome',
  screens: { MagicLink: 'auth/link', InviteSignUp: 'invite/:code?' },
};

const SIGNED_IN_CONFIG: LinkingOptions<Routes>['config'] = {
  initialRouteName: 'Tabs',
  screens: { MagicLink: 'auth/link', SignedInInvite: 'invite/:code' },
};

let handledLaunchUrl: string | null | undefined;

/** Sign-in and sign-out each mount a new navigator, to which the system reports the same launch URL again. */
async function consumeLaunchUrl(): Promise<string | null | undefined> {
  const url = await Linking.getInitialURL();
  if (url === handledLaunchUrl) {
    return undefined;
  }
  handledLaunchUrl = url;
  return url;
}

export function getLinkingOptions(audience: Audience, apiUrl: string): LinkingOptions<Routes> {
  return {
    prefixes: [APP_URL_PREFIX, apiUrl],
    config: audience === 'signed_out' ? SIGNED_OUT_CONFIG : SIGNED_IN_CONFIG,
    getInitialURL: consumeLaunchUrl,
  };
}
