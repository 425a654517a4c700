import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { TabHeader } from '../../components/TabHeader.tsx';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Icon, IconTile } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { LatestMessages } from './LatestMessages.tsx';
import { RepairRequestList } from './RepairRequestList.tsx';
import { useMechanicsFlag } from './use-mechanics-flag.ts';

const UPCOMING_FEATURES = [
  { name: 'requests', icon: ClipboardCheck },
  { name: 'invoices', icon: Receipt },
  { name: 'income', icon: Wallet },
] as const;

function OpenChatButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      icon={MessageCircle}
      label={t('chat.repairs.home.openChat')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Chat' })}
    />
  );
}

function ComingSoon(): ReactNode {
  const { t } = useTranslation();
  const { organisation } = useReferenceData();
  const { syncEngine } = useAccount();
  return (
    <ScrollContent onRefresh={() => syncEngine.synchronize()}>
      <StatusBanner />
      <HeroCard>
        <Icon icon={Wrench} color="onHeroSecondary" size={32} />
        <Text variant="title" color="onHero" role="heading">
          {t('chat.repairs.home.comingSoon')}
        </Text>
        <Text color="onHeroSecondary">
          {t('chat.repairs.home.comingSoonMessage', { organisation: organisation.name })}
        </Text>
        <OpenChatButton />
      </HeroCard>
      <LatestMessages />
      <SectionHeader title={t('chat.repairs.home.upcoming')} />
      <ListCard>
        {UPCOMING_FEATURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`chat.repairs.home.${name}Title`)}
            subtitle={t(`chat.repairs.home.${name}Detail`)}
          />
        ))}
      </ListCard>
    </ScrollContent>
  );
}

function HomeContent(): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useMechanicsFlag();
  if (isEnabled === undefined) {
    return (
      <ScrollContent>
        <ListSkeleton rowCount={3} />
      </ScrollContent>
    );
  }
  if (!isEnabled) {
    return <ComingSoon />;
  }
  const emptyState = (
    <EmptyState icon={Wrench} title={t('chat.repairs.home.emptyTitle')} message={t('chat.repairs.home.emptyMessage')}>
      <OpenChatButton />
    </EmptyState>
  );
  return <RepairRequestList empty={emptyState} />;
}

export function MechanicHomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Repairs')} />}>
      <HomeContent />
    </Screen>
  );
}
