import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useAccountStatus } from '../../data/queries/account-status.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { OrganisationExportCard, PersonalExportRow } from './ExportCards.tsx';
import { PrivacyHero } from './PrivacyHero.tsx';

function NoticeRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { consent, needsConsent } = useAccountStatus();
  const agreedText = consent
    ? t('privacy.consent.agreedAt', { time: formatter.formatDateTime(consent.acceptedAt) })
    : '';
  return (
    <ListRow
      leading={<IconTile icon={FileText} tone={needsConsent ? 'warning' : 'primary'} />}
      title={t('privacy.notice.title')}
      subtitle={needsConsent ? t('privacy.consent.needed') : agreedText}
      onPress={() => navigation.navigate('PrivacyNotice')}
    />
  );
}

export function PrivacyScreen({ navigation }: RouteProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  const isBroker = useAccount().role === 'broker';
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollContent>
        <StatusBanner offlineMessage={t('privacy.offline')} worksReadOnly />
        <PrivacyHero />
        <ListCard>
          <NoticeRow />
          <PersonalExportRow />
        </ListCard>
        {isBroker && (
          <>
            <SectionHeader title={t('privacy.exports.fleetSection')} />
            <OrganisationExportCard />
          </>
        )}
        <SectionHeader title={t('privacy.deletion.section')} />
        <ListCard>
          <ListRow
            leading={<IconTile icon={UserX} tone="danger" />}
            title={t('privacy.deletion.account.title')}
            subtitle={t('privacy.deletion.account.summary')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
          {isBroker && (
            <ListRow
              leading={<IconTile icon={Building} tone="danger" />}
              title={t('privacy.deletion.organisation.title')}
              subtitle={t('privacy.deletion.organisation.summary')}
              onPress={() => navigation.navigate('DeleteOrganisation')}
            />
          )}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
