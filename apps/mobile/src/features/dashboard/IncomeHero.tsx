import { getWeekStart } from '@fuel-fleet/domain/calendar';
import { calculateGrowth, type DashboardIncome } from '@fuel-fleet/domain/insights';
import { isNegativeAmount, isZeroAmount, ZERO_MONEY } from '@fuel-fleet/domain/money';
import type { UseQueryResult } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeGrowth } from '../../components/growth-description.ts';
import type { Report } from '../../data/api/use-report.ts';
import { useToday } from '../../data/queries/current-time.ts';
import { useSyncStatus } from '../../data/queries/sync-status.ts';
import { getErrorMessage } from '../../i18n/error-messages.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { SkeletonBlock } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsNarrowLayout } from '../../ui/theme.ts';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { Sparkline } from './Sparkline.tsx';

const SKELETON_HEIGHT = 182;
const GROWTH_COLORS = { up: 'onHeroSuccess', down: 'onHeroDanger', unchanged: 'onHeroSecondary' } as const;

function GrowthLine({ totals, trend }: DashboardIncome): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const growth = calculateGrowth(totals.income, trend.at(-2)?.income ?? ZERO_MONEY);
  if (growth === undefined) {
    return null;
  }
  const { direction, icon, percentage } = describeGrowth(formatter, growth);
  return (
    <Row>
      <Icon icon={icon} color={GROWTH_COLORS[direction]} size={16} />
      <Text
        variant="secondary"
        color={GROWTH_COLORS[direction]}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        isFlexible
      >
        {t(`dashboard.growth.${direction}`, { percentage })}
      </Text>
    </Row>
  );
}

function HeroNote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="secondary" color="onHeroSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      {text}
    </Text>
  );
}

function InsightsLabel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xxs">
      <Text variant="secondary" weight="semibold" color="onHero" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t('insights.title')}
      </Text>
      <Icon icon={ChevronRight} color="onHero" size={16} />
    </Row>
  );
}

function IncomeFigures({ report }: { report: Report<DashboardIncome> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { isOffline } = useSyncStatus();
  const currentWeekStart = getWeekStart(useToday());
  const { totals, trend } = report.result;
  // A report that was kept for offline reading can be from an earlier week.
  const weekStart = trend.at(-1)?.weekStart ?? currentWeekStart;
  const label =
    weekStart === currentWeekStart
      ? t('dashboard.income')
      : t('dashboard.weekIncome', { week: formatter.formatWeek(weekStart) });
  const hasTrend = trend.some((week) => !isZeroAmount(week.income));
  const amounts = formatter.formatList(trend.map((week) => formatter.formatWholeDollars(week.income)));
  return (
    <Touchable accessibilityHint={t('dashboard.trend', { amounts })} onPress={() => navigation.navigate('Insights')}>
      <HeroCard gap="xs">
        <Row justify="space-between" align="flex-start" canWrap>
          <HeroFigure
            size="display"
            label={label}
            value={formatter.formatWholeDollars(totals.income)}
            isNegative={isNegativeAmount(totals.income)}
          />
          {!isNarrowLayout && <InsightsLabel />}
        </Row>
        {totals.loadCount === 0 ? <HeroNote text={t('dashboard.noIncome')} /> : <GrowthLine {...report.result} />}
        {hasTrend && <Sparkline values={trend.map((week) => Number(week.income))} />}
        {totals.unpricedLoadCount > 0 && (
          <HeroNote text={t('dashboard.unpriced', { count: totals.unpricedLoadCount })} />
        )}
        {(isOffline || report.isCached) && (
          <HeroNote text={t('status.offlineReport', { time: formatter.formatDateTime(report.fetchedAt) })} />
        )}
        {isNarrowLayout && <InsightsLabel />}
      </HeroCard>
    </Touchable>
  );
}

export function HeroSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock height={SKELETON_HEIGHT} borderRadius={RADIUS.hero} />
    </View>
  );
}

export function IncomeHero({ query }: { query: UseQueryResult<Report<DashboardIncome>> }): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <HeroCard>
        <HeroNote text={t('dashboard.income')} />
        <Text color="onHero">{getErrorMessage(t, query.error)}</Text>
        <Button
          variant="onHero"
          isCompact
          label={t('common.retry')}
          accessibilityLabel={t('dashboard.retryIncome')}
          isBusy={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </HeroCard>
    );
  }
  if (query.isPending) {
    return <HeroSkeleton />;
  }
  return <IncomeFigures report={query.data} />;
}
