import { pickLoadInput } from '@fuel-fleet/domain/loads';
import { isNegativeAmount } from '@fuel-fleet/domain/money';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFacts, LoadFigures } from '../../components/LoadFacts.tsx';
import { LoadGate } from '../../components/LoadGate.tsx';
import { LoadHistoryRow } from '../../components/LoadHistoryLinks.tsx';
import { LoadStatusBadge } from '../../components/LoadStatusBadge.tsx';
import { MessageBrokerButton } from '../../components/MessageBrokerButton.tsx';
import { PayBreakdownCard } from '../../components/PayBreakdownCard.tsx';
import { PhotoPreview } from '../../components/photos/PhotoPreview.tsx';
import { RouteCard } from '../../components/RouteCard.tsx';
import { SyncBadge } from '../../components/SyncBadge.tsx';
import { UnpaidAccessorials } from '../../components/UnpaidAccessorials.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useAccount } from '../../data/session/session-context.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation, type RouteProps } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonPair } from '../../ui/ButtonPair.tsx';
import { Card } from '../../ui/Card.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import { useToast } from '../../ui/Toast.tsx';
import { LoadNotices } from './LoadNotices.tsx';

function DeleteLoadButton({ load }: { load: LoadView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  async function deleteLoad(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('loads.detail.deleteTitle', { bolNumber: load.bolNumber }),
      message: t('loads.detail.deleteMessage'),
      confirmLabel: t('loads.detail.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await outbox.deleteRecord('load', load.id, pickLoadInput(load));
      showToast(t('loads.detail.deleted'));
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return <Button variant="danger" label={t('common.delete')} onPress={() => void deleteLoad()} />;
}

/** In the compact layout, Delete is at the end of the content instead. */
function LoadActions({ load }: { load: LoadView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompactLayout = useIsCompactLayout();
  const isRejected = load.status === 'rejected';
  const editButton = (
    <Button
      icon={isRejected ? undefined : Pencil}
      label={t(isRejected ? 'loads.detail.fixAndResubmit' : 'common.edit')}
      onPress={() => navigation.navigate('EditLoad', { loadId: load.id })}
    />
  );
  return isCompactLayout ? (
    editButton
  ) : (
    <ButtonPair secondary={<DeleteLoadButton load={load} />} primary={editButton} />
  );
}

function LoadSummaryCard({ load, payLabel }: { load: LoadView; payLabel: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Column accessible>
          <Text variant="secondary" color="textSecondary">
            {payLabel}
          </Text>
          {load.pay === undefined ? (
            <Text variant="figure" color="textSecondary">
              {t(load.status === 'rejected' ? 'loads.detail.notCounted' : 'loads.rateNotSet')}
            </Text>
          ) : (
            <Text
              variant={isCompactLayout ? 'display' : 'title'}
              color={isNegativeAmount(load.pay.payAmount) ? 'danger' : 'text'}
            >
              {formatter.formatMoney(load.pay.payAmount)}
            </Text>
          )}
        </Column>
        <Column gap="sm" align={isCompactLayout ? 'flex-start' : 'flex-end'}>
          <LoadStatusBadge status={load.status} />
          <SyncBadge syncState={load.syncState} />
        </Column>
      </Row>
    </Card>
  );
}

function LoadDetail({ load }: { load: LoadView }): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const isCompactLayout = useIsCompactLayout();
  const isEditable = load.status !== 'approved';
  const isOnServer = load.version > 0;
  const payLabel = t(load.status === 'submitted' ? 'loads.estimatedPay' : 'loads.detail.pay');
  return (
    <Screen
      header={<ScreenHeader title={t('loads.detail.title')} />}
      footer={isEditable && <LoadActions load={load} />}
    >
      <ScrollContent onRefresh={() => syncEngine.synchronize()}>
        <LoadSummaryCard load={load} payLabel={payLabel} />
        <LoadNotices load={load} />
        <RouteCard route={load} />
        <LoadFigures load={load} />
        <PhotoPreview photoPaths={load.photoPaths} />
        <LoadFacts load={load} />
        {load.pay && <PayBreakdownCard pay={load.pay} totalLabel={payLabel} />}
        <UnpaidAccessorials load={load} />
        {isOnServer && <LoadHistoryRow loadId={load.id} />}
        <MessageBrokerButton load={load} />
        {isEditable && isCompactLayout && <DeleteLoadButton load={load} />}
      </ScrollContent>
    </Screen>
  );
}

export function LoadDetailScreen({ route }: RouteProps<'LoadDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadGate
      loadId={route.params.loadId}
      title={t('loads.detail.title')}
      renderScreen={(load) => <LoadDetail load={load} />}
    />
  );
}
