import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import LogOut from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import Percent from 'lucide-react-native/icons/percent';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import appConfig from '../../../app.json';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useSyncStatus, useUnsentItemCount } from '../../data/queries/sync-status.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Text } from '../../ui/Text.tsx';
import { useThemeSetting, type ThemePreference } from '../../ui/ThemeProvider.tsx';
import { BillingRow } from './BillingRow.tsx';
import { LanguageSection } from './LanguageSection.tsx';
import { ProfileCard } from './ProfileCard.tsx';
import { SecuritySection } from './SecuritySection.tsx';
import { useSignOut } from './use-sign-out.ts';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { currentUser, zones } = useReferenceData();
  const zoneNames = currentUser.zoneIds.flatMap((id) => zones.get(id)?.name ?? []);
  return (
    <>
      <SectionHeader title={t('accounts.settings.account')} />
      <ListCard>
        <ListRow
          icon={UserRound}
          title={t('accounts.settings.profile')}
          subtitle={currentUser.phone ?? t('accounts.settings.profileSummary')}
          onPress={() => navigation.navigate('ProfileSettings')}
        />
        {/* Mechanics do not receive the fleet's zones. */}
        {currentUser.role !== 'mechanic' && (
          <ListRow
            icon={MapIcon}
            title={t('accounts.settings.zones')}
            subtitle={zoneNames.length === 0 ? t('accounts.settings.allZones') : formatter.formatList(zoneNames)}
            onPress={() => navigation.navigate('ZoneSettings')}
          />
        )}
        <ListRow
          icon={Bell}
          title={t('accounts.settings.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListCard>
    </>
  );
}

function FleetSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('accounts.settings.fleet')} />
      <ListCard>
        <ListRow
          icon={Building}
          title={t('accounts.settings.organisation')}
          subtitle={t('accounts.settings.organisationSummary')}
          onPress={() => navigation.navigate('OrganisationForm')}
        />
        <BillingRow />
        <ListRow
          icon={Percent}
          title={t('accounts.settings.taxSettings')}
          onPress={() => navigation.navigate('TaxSettings')}
        />
        <ListRow
          icon={Tag}
          title={t('approvals.pricing.title')}
          onPress={() => navigation.navigate('AccessorialPrices')}
        />
        <ListRow
          icon={ScrollText}
          title={t('accounts.settings.auditLog')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </ListCard>
    </>
  );
}

function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { lastSyncedAt } = useSyncStatus();
  const unsentCount = useUnsentItemCount() ?? 0;
  return (
    <>
      <SectionHeader title={t('accounts.settings.phone')} />
      <ListCard>
        <ListRow
          icon={RefreshCw}
          title={t('accounts.settings.sync')}
          subtitle={
            lastSyncedAt && unsentCount === 0
              ? t('accounts.settings.lastSynced', { time: formatter.formatDateTime(lastSyncedAt) })
              : undefined
          }
          trailing={
            unsentCount > 0 && (
              <Badge tone="warning" label={t('accounts.settings.unsentCount', { count: unsentCount })} />
            )
          }
          onPress={() => navigation.navigate('Sync')}
        />
      </ListCard>
    </>
  );
}

function ThemeSection(): ReactNode {
  const { t } = useTranslation();
  const { preference, setPreference } = useThemeSetting();
  const showErrorToast = useErrorToast();
  return (
    <>
      <SectionHeader title={t('accounts.settings.theme')} />
      <SegmentedControl
        label={t('accounts.settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`accounts.settings.themes.${value}`) }))}
        value={preference}
        onChange={(value) => void setPreference(value).catch(showErrorToast)}
      />
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount();
  const { version, buildNumber } = appConfig;
  const { confirmSignOut, isSigningOut } = useSignOut();
  return (
    <Screen header={<ScreenHeader title={t('common.settings')} />}>
      <ScrollContent>
        <StatusBanner />
        <ProfileCard />
        <AccountSection />
        {role === 'broker' && <FleetSection />}
        <SecuritySection />
        <ThemeSection />
        <LanguageSection />
        <SyncSection />
        <Button
          variant="danger"
          icon={LogOut}
          label={t('accounts.signOut.label')}
          isBusy={isSigningOut}
          onPress={() => void confirmSignOut()}
        />
        <Text variant="secondary" color="textSecondary" align="center" selectable>
          {t('accounts.settings.version', { version, buildNumber })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
