import type { RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useStartConversation } from '../../components/use-start-conversation.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { QuickReplies } from './QuickReplies.tsx';
import { DeleteRequestButton, SendInChatButton } from './RepairRequestButtons.tsx';
import { RepairRequestGate } from './RepairRequestGate.tsx';
import { RepairStatusActions } from './RepairStatusActions.tsx';
import { RepairSummaryCard } from './RepairSummaryCard.tsx';

function RepairFacts({
  request,
  onEditInvoice,
}: {
  request: RepairRequestRecord;
  onEditInvoice?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { mechanicId, createdAt, completedAt, invoiceAmount } = request;
  const isBroker = useAccount().role === 'broker';
  const mechanic = useReferenceData().users.get(mechanicId ?? '');
  return (
    <ListCard>
      {isBroker && (
        <ListRow
          icon={Wrench}
          title={t('chat.repairs.mechanic')}
          value={mechanic?.fullName ?? t('chat.repairs.unassigned')}
        />
      )}
      <ListRow icon={Calendar} title={t('chat.repairs.detail.requested')} value={formatter.formatDateTime(createdAt)} />
      {completedAt !== null && (
        <ListRow
          icon={CircleCheck}
          title={t('chat.repairs.detail.completed')}
          value={formatter.formatDateTime(completedAt)}
        />
      )}
      {completedAt !== null && (
        <ListRow
          icon={Receipt}
          title={t('chat.repairs.invoiceAmount')}
          value={invoiceAmount === null ? t('chat.repairs.detail.noInvoice') : formatter.formatMoney(invoiceAmount)}
          onPress={onEditInvoice}
        />
      )}
    </ListCard>
  );
}

function BrokerRequestDetail({ request }: { request: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncEngine } = useAccount();
  const params = { requestId: request.id };
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.navigate('RepairRequestForm', params)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('chat.repairs.detail.title')} action={editButton} />}
      footer={<RepairStatusActions request={request} />}
    >
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <StatusBanner offlineMessage={t('chat.repairs.detail.offline')} />
        <RepairSummaryCard request={request} />
        <RepairFacts request={request} onEditInvoice={() => navigation.navigate('RepairCompletion', params)} />
        {request.status !== 'done' && <SendInChatButton request={request} />}
        <DeleteRequestButton request={request} />
      </ScrollContent>
    </Screen>
  );
}

function MechanicRequestDetail({ request }: { request: RepairRequestRecord }): ReactNode {
  const { t } = useTranslation();
  const startConversation = useStartConversation();
  const { syncEngine } = useAccount();
  const text = t('chat.repairs.detail.replyPrefix', { unitNumber: request.unitNumber });
  return (
    <Screen
      header={<ScreenHeader title={t('chat.repairs.detail.title')} />}
      footer={
        <Button icon={MessageCircle} label={t('chat.messageBroker')} onPress={() => void startConversation({ text })} />
      }
    >
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <StatusBanner />
        <RepairSummaryCard request={request} />
        <RepairFacts request={request} />
        <QuickReplies status={request.status} onSelect={(reply) => void startConversation({ text: text + reply })} />
      </ScrollContent>
    </Screen>
  );
}

export function RepairRequestScreen({ route }: RouteProps<'RepairRequest'>): ReactNode {
  const RequestDetail = useAccount().role === 'broker' ? BrokerRequestDetail : MechanicRequestDetail;
  return (
    <RepairRequestGate
      requestId={route.params.requestId}
      renderScreen={(request) => <RequestDetail request={request} />}
    />
  );
}
