import { isWeekClosed } from '@fuel-fleet/domain/pay';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnpaidAccessorials } from '../../components/UnpaidAccessorials.tsx';
import { LoadHistoryRow } from '../../components/LoadHistoryLinks.tsx';
import { PayBreakdownCard } from '../../components/PayBreakdownCard.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useIsReadOnly } from '../../data/queries/current-time.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { ReasonedDecisionButton } from './ReasonedDecisionButton.tsx';
import { ReviewedLoadDetails } from './ReviewedLoadDetails.tsx';

/** An approved or rejected load. */
export function DecidedReview({ load, header }: { load: LoadView; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const week = useFormatter().formatWeek(load.payWeekStart);
  const isClosed = isWeekClosed(load.payWeekStart, useReferenceData().organisation.firstOpenWeekStart);
  const isReadOnly = useIsReadOnly();
  const isApproved = load.status === 'approved';
  return (
    <Screen
      header={header}
      footer={isApproved && !isClosed && !isReadOnly && <ReasonedDecisionButton decision="reopen" load={load} />}
    >
      <ScrollContent>
        <StatusBanner />
        <ReviewedLoadDetails load={load}>
          {isApproved ? (
            <Banner
              tone="success"
              icon={isClosed ? Lock : CircleCheck}
              title={t('loads.status.approved')}
              message={t(isClosed ? 'approvals.review.closedPayWeek' : 'approvals.review.payWeek', { week })}
            />
          ) : (
            <Banner
              tone="danger"
              icon={CircleX}
              title={t('loads.status.rejected')}
              message={load.rejectReason ?? undefined}
            />
          )}
        </ReviewedLoadDetails>
        {load.pay && <PayBreakdownCard pay={load.pay} totalLabel={t('approvals.review.driverPay')} />}
        <UnpaidAccessorials load={load} />
        <LoadHistoryRow loadId={load.id} />
      </ScrollContent>
    </Screen>
  );
}
