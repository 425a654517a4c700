import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { isNegativeAmount, sumLitres } from '@fuel-fleet/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/queries/current-time.ts';
import { useWeeklyPay } from '../../data/queries/weekly-pay.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { SkeletonBlock } from '../../ui/Skeleton.tsx';
import { RADIUS } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

export function WeekSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const week = useWeeklyPay(getWeekStart(useToday()));
  if (week === undefined) {
    return <SkeletonBlock height={80} borderRadius={RADIUS.hero} />;
  }
  const loads = [...week.approvedLoads, ...week.pendingLoads];
  return (
    <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Pay' })}>
      <HeroCard>
        <Row gap="md" justify="space-between" canWrap>
          <HeroFigure
            label={t('common.thisWeek')}
            value={formatter.formatMoney(week.pay.total)}
            isNegative={isNegativeAmount(week.pay.total)}
          />
          <HeroFigure label={t('tabs.Loads')} value={formatter.formatNumber(loads.length)} />
          <HeroFigure label={t('loads.litres')} value={formatter.formatNumber(Math.round(sumLitres(loads)))} />
        </Row>
      </HeroCard>
    </Touchable>
  );
}
