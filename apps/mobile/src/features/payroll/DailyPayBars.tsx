import { listWeekDates, type LocalDate } from '@fuel-fleet/domain/calendar';
import { sumMoney } from '@fuel-fleet/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../data/queries/current-time.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import type { ListedLoad } from './LoadPayRow.tsx';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 4;

export function DailyPayBars({ weekStart, loads }: { weekStart: LocalDate; loads: ListedLoad[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const days = listWeekDates(weekStart).map((date) => ({
    date,
    amount: sumMoney(loads.filter((load) => load.localDate === date).flatMap((load) => load.pay?.payAmount ?? [])),
  }));
  const maxAmount = Math.max(1, ...days.map((day) => Number(day.amount)));
  const dayTexts = days.map(
    (day) => `${formatter.formatPattern(day.date, 'cccc')} ${formatter.formatMoney(day.amount)}`,
  );

  return (
    <Row
      align="flex-end"
      accessible
      role="img"
      aria-label={t('payroll.week.dailyPay', { days: formatter.formatList(dayTexts) })}
    >
      {days.map(({ date, amount }) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * Number(amount)) / maxAmount);
        return (
          <Column key={date} gap="xs" isFlexible>
            <View style={[styles.bar, date === today && styles.todayBar, { height }]} />
            <Text variant="badge" weight="regular" color="onHeroSecondary" align="center">
              {formatter.formatPattern(date, 'ccccc')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderRadius: 6, backgroundColor: colors.heroMuted },
  todayBar: { backgroundColor: colors.accent },
}));
