import {
  buildGroupFilter,
  calculateRatio,
  type Breakdown,
  type IncomeGroup,
  type Period,
} from '@fuel-fleet/domain/insights';
import { ZERO_MONEY, type Money } from '@fuel-fleet/domain/money';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountRow.tsx';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails } from '../../i18n/formatter.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, useIsNarrowLayout } from '../../ui/theme.ts';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { RankedGroup } from './rankings.ts';
import { useGroupName } from './use-group-name.ts';

interface RowProps {
  name: string;
  group: RankedGroup;
  period: Period;
  onOpenLoads: () => void;
}

function NameAndVolume({ name, group }: { name: string; group: IncomeGroup }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row justify="space-between" canWrap style={styles.heading}>
      <Text weight="semibold" style={isNarrowLayout ? styles.fullWidth : styles.shrinkable}>
        {name}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.shrinkable}>
        {joinDetails(
          t('format.litres', { value: formatter.formatCompactNumber(group.litres) }),
          t('insights.loadCount', { count: group.loadCount }),
        )}
      </Text>
    </Row>
  );
}

function WeekRow({ name, group, onOpenLoads }: RowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const subtitle = joinDetails(
    t('insights.loadCount', { count: group.loadCount }),
    t('insights.paidToDrivers', { amount: formatter.formatMoney(group.driverPay) }),
  );
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      trailing={<AmountText amount={group.income} kind="total" />}
      hasChevron={false}
      onPress={onOpenLoads}
    />
  );
}

function DriverRow({ name, group, onOpenLoads }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onOpenLoads} style={styles.row}>
      <NameAndVolume name={name} group={group} />
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * (group.relativeScore ?? 0)}%` }]} />
      </View>
    </Touchable>
  );
}

interface TruckFigureProps {
  truckName: string;
  label: string;
  amount: Money;
  onPress: () => void;
}

function TruckFigure({ truckName, label, amount, onPress }: TruckFigureProps): ReactNode {
  const formatter = useFormatter();
  const styles = useStyles();
  return (
    <Touchable accessibilityHint={truckName} onPress={onPress} style={styles.figure}>
      <Text variant="badge" weight="regular" color="textSecondary">
        {label}
      </Text>
      <Text variant="secondary" weight="semibold">
        {formatter.formatWholeDollars(amount)}
      </Text>
    </Touchable>
  );
}

function TruckRow({ name, group, period, onOpenLoads }: RowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpenLoads} hitSlop={{ top: SPACING.lg, bottom: SPACING.md }}>
        <NameAndVolume name={name} group={group} />
      </Touchable>
      <Row gap="xs" align="stretch" canWrap>
        <TruckFigure truckName={name} label={t('insights.income')} amount={group.income} onPress={onOpenLoads} />
        <TruckFigure truckName={name} label={t('insights.driverPay')} amount={group.driverPay} onPress={onOpenLoads} />
        <TruckFigure
          truckName={name}
          label={t('insights.expenses.title')}
          amount={group.expenseTotal ?? ZERO_MONEY}
          onPress={() => navigation.navigate('Expenses', { period, truckId: group.key })}
        />
      </Row>
    </View>
  );
}

function MarginRow({ name, group, onOpenLoads }: RowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { margin, billedAmount, unpricedLoadCount } = group;
  const loadCount = t('insights.loadCount', { count: group.loadCount });
  if (margin === null || billedAmount === null) {
    return <ListRow title={name} subtitle={joinDetails(loadCount, t('insights.noPrice'))} onPress={onOpenLoads} />;
  }
  const ratio = calculateRatio(margin, billedAmount);
  const subtitle = joinDetails(
    ratio !== undefined &&
      t('insights.marginOfBilled', {
        percentage: formatter.formatPercentage(ratio),
        amount: formatter.formatWholeDollars(billedAmount),
      }),
    loadCount,
    unpricedLoadCount > 0 && t('insights.unpricedCount', { count: unpricedLoadCount }),
  );
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      trailing={<AmountText amount={margin} kind="total" />}
      hasChevron={false}
      onPress={onOpenLoads}
    />
  );
}

const ROW_COMPONENTS: Record<Breakdown, ComponentType<RowProps>> = {
  weeks: WeekRow,
  drivers: DriverRow,
  trucks: TruckRow,
  companies: MarginRow,
  routes: MarginRow,
};

/** One week, driver, truck, company or route. It opens the loads behind its figures. */
export function GroupRow({
  period,
  breakdown,
  group,
}: {
  period: Period;
  breakdown: Breakdown;
  group: RankedGroup;
}): ReactNode {
  const navigation = useAppNavigation();
  const getGroupName = useGroupName(breakdown);
  const name = getGroupName(group.key);
  const filter = buildGroupFilter(period, breakdown, group.key);
  const RowComponent = ROW_COMPONENTS[breakdown];
  return (
    <RowComponent
      name={name}
      group={group}
      period={period}
      onOpenLoads={() => navigation.navigate('IncomeLoads', { title: name, filter })}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { rowGap: 0 },
  shrinkable: { flexShrink: 1 },
  fullWidth: { width: '100%' },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  // Three fill a line. One that is too wide for its third wraps the line, so that no amount breaks.
  figure: {
    flexGrow: 1,
    minWidth: '31%',
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACING.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.background,
  },
}));
