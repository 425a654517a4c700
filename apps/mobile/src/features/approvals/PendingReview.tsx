import { listReviewFlags } from '@fuel-fleet/domain/approvals';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorState.tsx';
import { ExpiredDocumentsBanner } from '../../components/ExpiredDocumentsBanner.tsx';
import { LoadHistoryRow } from '../../components/LoadHistoryLinks.tsx';
import { PayBreakdownCard } from '../../components/PayBreakdownCard.tsx';
import { StatusBanner } from '../../components/StatusBanner.tsx';
import { useIsReadOnly } from '../../data/queries/current-time.ts';
import type { LoadView } from '../../data/queries/loads.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonPair } from '../../ui/ButtonPair.tsx';
import { FormContent } from '../../ui/FormContent.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { AccessorialPricing } from './AccessorialPricing.tsx';
import { FlagBanner } from './FlagBanner.tsx';
import { ReasonedDecisionButton } from './ReasonedDecisionButton.tsx';
import { ReviewedLoadDetails } from './ReviewedLoadDetails.tsx';
import { useApprovalForm } from './use-approval-form.ts';

interface PendingReviewProps {
  load: LoadView;
  header: ReactNode;
  /** Makes Approve ignore presses. */
  isApprovalPaused: boolean;
  /** Reports whether the broker has changed a price. It reports false on unmount. */
  onDirtyChange: (isDirty: boolean) => void;
  onDecided: () => void;
}

export function PendingReview(props: PendingReviewProps): ReactNode {
  const { load, header, isApprovalPaused, onDirtyChange, onDecided } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const { form, submission, pay } = useApprovalForm(load, onDecided);
  const { terminalId, stationId } = load;
  const hasAccessorials = load.accessorials.length > 0;
  const { isDirty } = form.formState;

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  const primaryButton = pay ? (
    <Button
      icon={hasAccessorials ? undefined : Check}
      label={
        hasAccessorials
          ? t('approvals.review.approveAmount', { pay: formatter.formatMoney(pay.payAmount) })
          : t('approvals.review.approve')
      }
      isBusy={submission.isSubmitting || isApprovalPaused}
      onPress={submission.submitForm}
    />
  ) : (
    <Button label={t('approvals.setRate')} onPress={() => navigation.navigate('RateForm', { terminalId, stationId })} />
  );

  return (
    <Screen
      header={header}
      footer={
        !isReadOnly && (
          <>
            <ErrorBanner error={submission.submitError} />
            <ButtonPair
              wrapsPrimaryLabel={hasAccessorials}
              secondary={<ReasonedDecisionButton decision="reject" load={load} onDecided={onDecided} />}
              primary={primaryButton}
            />
          </>
        )
      }
    >
      <FormContent submitCount={submission.submitCount}>
        <StatusBanner offlineMessage={t('approvals.offline')} />
        <ReviewedLoadDetails load={load}>
          {listReviewFlags(load, pay).map((flag) => (
            <FlagBanner key={flag} flag={flag} load={load} />
          ))}
          <ExpiredDocumentsBanner driverId={load.driverId} truckId={load.truckId} date={load.localDate} />
        </ReviewedLoadDetails>
        {hasAccessorials && !isReadOnly && <AccessorialPricing form={form} accessorials={load.accessorials} />}
        {pay && <PayBreakdownCard pay={pay} totalLabel={t('approvals.review.driverPay')} />}
        <LoadHistoryRow loadId={load.id} />
      </FormContent>
    </Screen>
  );
}
