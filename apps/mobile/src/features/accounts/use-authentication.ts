import type { AuthResponse, MagicLinkRequest } from '@fuel-fleet/domain/auth';
import type { UserRecord } from '@fuel-fleet/domain/users';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ReferenceDataContext } from '../../data/queries/reference-data.ts';
import { useSessionManager } from '../../data/session/session-context.ts';
import { useAppNavigation, type Routes } from '../../routes/routes.ts';
import { useToast } from '../../ui/Toast.tsx';

type SessionPath = `/auth/${'sign-up' | 'sign-in' | 'password-reset' | 'link/sign-in' | 'link/password-reset'}`;

interface Authentication {
  /** The user whose account is open, as it stays after their session expires. */
  signedInUser: UserRecord | undefined;
  requestSession: (path: SessionPath, body: object) => Promise<void>;
  requestMagicLink: (request: MagicLinkRequest) => Promise<void>;
}

const SIGN_IN_ROUTE_NAMES: (keyof Routes)[] = [
  'Reauthenticate',
  'RequestCode',
  'EmailCode',
  'ResetPassword',
  'MagicLink',
];

function findDeviceName(): string | undefined {
  switch (Platform.OS) {
    case 'android':
      return Platform.constants.Model || undefined;
    case 'ios':
      return Platform.isPad ? 'iPad' : 'iPhone';
    default:
      return undefined;
  }
}

export function useAuthentication(): Authentication {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const sessionManager = useSessionManager();
  const signedInUser = useContext(ReferenceDataContext)?.currentUser;
  const { http } = sessionManager;

  /** Returns to the screen that asked for the sign-in, which can be a form with unsaved input. */
  function closeSignInScreens(): void {
    const routesFromTop = [...navigation.getState().routes].reverse();
    navigation.pop(routesFromTop.findIndex((route) => !SIGN_IN_ROUTE_NAMES.includes(route.name)));
  }

  return {
    signedInUser,
    async requestSession(path, body) {
      const options = { body: { ...body, deviceName: findDeviceName() } };
      const session = await http.sendRequest<AuthResponse>('POST', path, options);
      await sessionManager.startSession(session);
      // Any other user gets a new navigator, which starts on the tabs.
      if (session.user.id === signedInUser?.id && navigation.isFocused()) {
        closeSignInScreens();
        showToast(t('accounts.signIn.done'));
      }
    },
    requestMagicLink: (body) => http.sendRequest('POST', '/auth/magic-link', { body }),
  };
}
