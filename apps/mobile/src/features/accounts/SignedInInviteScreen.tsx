import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { AuthHeader } from './AuthHeader.tsx';

/** What an invite link opens on a phone that is signed in. */
export function SignedInInviteScreen({ navigation }: RouteProps<'SignedInInvite'>): ReactNode {
  const { t } = useTranslation();
  const organisationName = useReferenceData().organisation.name;
  return (
    <Screen header={<AuthHeader />}>
      <ScrollContent>
        <EmptyState
          icon={Ticket}
          title={t('accounts.signedInInvite.title')}
          message={t('accounts.signedInInvite.message', { organisationName })}
        >
          <Button
            variant="secondary"
            label={t('accounts.signedInInvite.openSettings')}
            onPress={() => navigation.replace('Settings')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
