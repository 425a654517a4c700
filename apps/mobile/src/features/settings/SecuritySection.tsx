import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountStatus } from '../../data/queries/account-status.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPassword, needsConsent } = useAccountStatus();
  return (
    <>
      <SectionHeader title={t('accounts.settings.security')} />
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t(hasPassword ? 'privacy.password.changeTitle' : 'privacy.password.setTitle')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow icon={Smartphone} title={t('privacy.devices.title')} onPress={() => navigation.navigate('Devices')} />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          subtitle={t(needsConsent ? 'privacy.notice.title' : 'accounts.settings.privacySummary')}
          trailing={needsConsent && <Badge tone="warning" label={t('privacy.consent.neededBadge')} />}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </>
  );
}
