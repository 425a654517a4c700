import { formatStatementNumber, type StatementHeader } from '@fuel-fleet/domain/pay-statements';
import type { PayrollQuery } from '@fuel-fleet/domain/payroll';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/formatter.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ExportRow } from '../../components/ExportRow.tsx';
import { usePaymentText } from './use-payment-text.ts';

export function StatementCard({
  statement,
  weekStart,
  driverId,
}: Required<PayrollQuery> & { statement: StatementHeader }): ReactNode {
  const { t } = useTranslation();
  const formatPayment = usePaymentText();
  const number = formatStatementNumber(statement.number);
  const request = {
    path: '/payroll/export',
    query: { weekStart, driverId, format: 'pdf' },
    name: t('payroll.fileName.statement', { number }),
    extension: 'pdf',
  } as const;
  return (
    <ListCard>
      <ExportRow
        icon={FileText}
        title={t('payroll.statement.numbered', { number })}
        subtitle={joinDetails(formatPayment(statement.paidOn), t('payroll.export.viewPdf'))}
        request={{ ...request, destination: 'viewer' }}
      />
      <ExportRow
        icon={Share}
        title={t('payroll.statement.share')}
        request={{ ...request, destination: 'share_sheet' }}
      />
    </ListCard>
  );
}
