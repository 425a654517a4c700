import type { InvoiceStatus, InvoiceSummary } from '@fuel-fleet/domain/billing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../components/AmountRow.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Badge } from '../../ui/Badge.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { useIsCompactLayout } from '../../ui/theme.ts';
import type { Tone } from '../../ui/tokens.ts';

const STATUS_TONES: Record<InvoiceStatus, Tone> = { paid: 'success', open: 'info', overdue: 'danger' };

function InvoiceRow({ invoice: { number, issuedOn, dueOn, total, status } }: { invoice: InvoiceSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const subtitle =
    status === 'paid'
      ? t('billing.invoices.issuedOn', { date: formatter.formatDate(issuedOn) })
      : t('billing.invoices.dueOn', { date: formatter.formatDate(dueOn) });
  return (
    <ListRow
      title={t('billing.invoices.number', { number })}
      subtitle={subtitle}
      trailing={
        <Column gap="xs" align={isCompactLayout ? 'flex-start' : 'flex-end'}>
          <AmountText amount={total} />
          <Badge tone={STATUS_TONES[status]} label={t(`billing.invoices.statuses.${status}`)} />
        </Column>
      }
    />
  );
}

export function RecentInvoices({ invoices }: { invoices: InvoiceSummary[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('billing.invoices.title')} />
      <ListCard>
        {invoices.map((invoice) => (
          <InvoiceRow key={invoice.number} invoice={invoice} />
        ))}
      </ListCard>
    </>
  );
}
