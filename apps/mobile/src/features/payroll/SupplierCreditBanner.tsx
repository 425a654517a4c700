import { isNegativeAmount, negateMoney } from '@fuel-fleet/domain/money';
import type { Payroll, PayrollQuery } from '@fuel-fleet/domain/payroll';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../data/api/use-report.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';

/** QuickBooks cannot import a negative bill. Renders nothing unless the week has a negative statement. */
export function SupplierCreditBanner({ query }: { query: PayrollQuery }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const drivers = useReport<Payroll>('/payroll', query).data?.result.drivers ?? [];
  const credits = drivers
    .filter(({ statement, total }) => statement !== null && isNegativeAmount(total))
    .map(({ fullName, total }) => `${fullName} (${formatter.formatMoney(negateMoney(total))})`);
  if (credits.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BookOpen}
      title={t('payroll.export.negativeStatements', { count: credits.length })}
      message={t('payroll.export.supplierCredits', { credits: formatter.formatList(credits) })}
    />
  );
}
