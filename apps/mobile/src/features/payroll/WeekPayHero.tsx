import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { isNegativeAmount, type Money } from '@fuel-fleet/domain/money';
import type { WeeklyTax } from '@fuel-fleet/domain/tax';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Banner } from '../../ui/Banner.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { DailyPayBars } from './DailyPayBars.tsx';
import type { ListedLoad } from './LoadPayRow.tsx';

interface WeekPayHeroProps {
  weekStart: LocalDate;
  total: Money;
  tax: WeeklyTax;
  hasStatement: boolean;
  loads: ListedLoad[];
}

export function WeekPayHero({ weekStart, total, tax, hasStatement, loads }: WeekPayHeroProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNegative = isNegativeAmount(total);
  const labelKey = hasStatement ? 'statementTotal' : 'estimatedTotal';
  const label =
    tax.hstRegistered && !tax.isZeroRated
      ? t(`payroll.week.${labelKey}WithTax`, { tax: t(`common.taxKind.${tax.taxKind}`) })
      : t(`payroll.week.${labelKey}`);
  return (
    <>
      <HeroCard gap="sm">
        <HeroFigure size="display" label={label} value={formatter.formatMoney(total)} isNegative={isNegative} />
        <DailyPayBars weekStart={weekStart} loads={loads} />
      </HeroCard>
      {isNegative && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('payroll.week.negativeTitle')}
          message={t('payroll.week.negativeMessage')}
        />
      )}
    </>
  );
}
