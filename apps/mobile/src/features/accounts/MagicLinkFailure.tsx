import type { MagicLinkPurpose } from '@fuel-fleet/domain/auth';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatusCode } from '../../data/api/api-error.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { AuthHeader } from './AuthHeader.tsx';
import { useAuthentication } from './use-authentication.ts';

/** True when the server refused the link itself, so that a retry cannot succeed. */
export function isLinkRefusal(error: unknown): boolean {
  return hasStatusCode(error, 409) || hasStatusCode(error, 422);
}

export function MagicLinkFailure({ error, purpose }: { error: unknown; purpose: MagicLinkPurpose }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const email = useAuthentication().signedInUser?.email ?? '';
  return (
    <Screen header={<AuthHeader />}>
      <ScrollContent>
        <EmptyState
          icon={Unlink}
          tone="warning"
          title={t('accounts.magicLink.unusableTitle')}
          message={getErrorMessage(t, error)}
        >
          <Button
            label={t('accounts.magicLink.requestNew')}
            onPress={() => navigation.replace('RequestCode', { email, purpose })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
