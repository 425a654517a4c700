import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { isNegativeAmount, sumLitres, sumMoney } from '@fuel-fleet/domain/money';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/queries/current-time.ts';
import { useWeeklyPay } from '../../data/queries/weekly-pay.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { SkeletonBlock } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

export function WeekSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const week = useWeeklyPay(getWeekStart(useToday()));
  if (week === undefined) {
    return <SkeletonBlock height={80} borderRadius={RADIUS.hero} />;
  }
  const loads = [...week.approvedLoads, ...week.pendingLoads];
  const litres = Math.round(sumLitres(loads));
  const pendingAmounts = week.pendingLoads.flatMap((load) => load.pay?.payAmount ?? []);
  return (
    <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Pay' })}>
      <HeroCard gap="sm">
        <Row gap="md" justify="space-between" canWrap>
          <HeroFigure
            label={t('common.thisWeek')}
            value={formatter.formatMoney(week.pay.total)}
            isNegative={isNegativeAmount(week.pay.total)}
          />
          {isNarrowLayout ? (
            <HeroFigure label={t('loads.count', { count: loads.length })} value={formatter.formatLitres(litres)} />
          ) : (
            <>
              <HeroFigure label={t('tabs.Loads')} value={formatter.formatNumber(loads.length)} />
              <HeroFigure label={t('loads.litres')} value={formatter.formatNumber(litres)} />
            </>
          )}
        </Row>
        {pendingAmounts.length > 0 && (
          <Row>
            <Icon icon={Clock} color="onHeroSecondary" size={15} />
            <Text variant="secondary" color="onHeroSecondary" isFlexible maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t('loads.awaitingApproval', { amount: formatter.formatSignedMoney(sumMoney(pendingAmounts)) })}
            </Text>
          </Row>
        )}
      </HeroCard>
    </Touchable>
  );
}
