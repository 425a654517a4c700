import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EarlierDecisionBanner } from '../../components/LoadHistoryLinks.tsx';
import { RecordStatusBanner } from '../../components/RecordStatusBanner.tsx';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useLoadText } from '../../components/use-load-text.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useAccount } from '../../data/session/session-context.ts';
import type { RecordEntry } from '../../data/sync/outbox-entry.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { useConfirm } from '../../ui/ConfirmDialog.tsx';
import { Text } from '../../ui/Text.tsx';

/** An edit or deletion that arrived after the approval. */
function OverruledEditCard({ entry }: { entry: RecordEntry<'load'> }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();
  const formatLoadText = useLoadText();

  async function discardEdit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('loads.detail.keepApprovedTitle', { bolNumber: entry.input.bolNumber }),
      message: t('loads.detail.keepApprovedMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discardRecord(entry.key).catch(showError);
    }
  }

  return (
    <Card>
      <Text variant="section">{t('loads.detail.refusedValues')}</Text>
      <Text color="textSecondary" selectable>
        {entry.isDeleted ? t('loads.detail.refusedDeletion') : formatLoadText(entry.input)}
      </Text>
      <Button variant="neutral" isCompact label={t('loads.detail.keepApproved')} onPress={() => void discardEdit()} />
    </Card>
  );
}

/** What the driver needs to know about a load before its details. */
export function LoadNotices({ load }: { load: LoadView }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, refusal, outboxEntry } = load;
  return (
    <>
      <RecordStatusBanner refusal={refusal} />
      {status === 'approved' && outboxEntry?.refusal && <OverruledEditCard entry={outboxEntry} />}
      {status === 'rejected' && (
        <Banner
          tone="danger"
          icon={CircleX}
          title={t('loads.detail.rejected')}
          message={load.rejectReason ?? undefined}
        />
      )}
      {status === 'approved' && (
        <Banner
          tone="success"
          icon={Lock}
          title={t('loads.detail.approvedNote')}
          message={t('loads.detail.approvedMessage', { week: formatter.formatWeek(load.payWeekStart) })}
        />
      )}
      <EarlierDecisionBanner load={load} />
      {status === 'submitted' && load.reviewFlags.includes('duplicate_bol') && (
        <Banner tone="warning" icon={Copy} title={t('loads.form.duplicateTitle')} />
      )}
    </>
  );
}
