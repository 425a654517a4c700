import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';
import type { BulkApproval } from './use-bulk-approval.ts';

interface BulkApprovalFooterProps {
  bulkApproval: BulkApproval;
  onStartReview: () => void;
}

export function BulkApprovalFooter({ bulkApproval, onStartReview }: BulkApprovalFooterProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { selectedIds, totalText, error, isApproving, approveSelection } = bulkApproval;
  if (selectedIds.length === 0) {
    return <Button label={t('approvals.startReview')} onPress={onStartReview} />;
  }
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        icon={isNarrowLayout ? undefined : Check}
        label={t('approvals.bulk.approve', { count: selectedIds.length, total: totalText })}
        isBusy={isApproving}
        onPress={approveSelection}
      />
    </>
  );
}

/** Names each load that the last bulk approval left out, with the reason. */
export function BulkRefusalBanner({ bulkApproval }: { bulkApproval: BulkApproval }): ReactNode {
  const { t } = useTranslation();
  const { refusals, dismissRefusals } = bulkApproval;
  if (refusals.length === 0) {
    return null;
  }
  const lines = refusals.map(({ bolNumber, code }) =>
    t('approvals.bulk.refusal', { bolNumber, reason: t(`errors.${code}`) }),
  );
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('approvals.bulk.refused', { count: refusals.length })}
      message={lines.join('\n')}
      actionLabel={t('approvals.bulk.dismiss')}
      onPress={dismissRefusals}
    />
  );
}
