import type { BillingStatus } from '@fuel-fleet/domain/billing';
import { TRIAL_DAYS } from '@fuel-fleet/domain/organisation';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/formatter-context.ts';
import type { Formatter } from '../../i18n/formatter.ts';
import { Badge } from '../../ui/Badge.tsx';
import { HeroCard, HeroFigure } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING, type Tone } from '../../ui/tokens.ts';

interface HeroContent {
  label: string;
  value: string;
  note?: string;
  badge?: { label: string; tone: Tone };
  /** The part of the trial that is left, from 0 to 1. */
  trialFraction?: number;
}

function describeActivePlan(t: TFunction, formatter: Formatter, status: BillingStatus): HeroContent {
  const { plan, cancelsOn, nextInvoiceOn } = status;
  const figure = { label: t('billing.yourPlan'), value: plan?.name ?? t('common.appName') };
  if (cancelsOn !== null) {
    const note = t('billing.cancelsOn', { date: formatter.formatDate(cancelsOn) });
    return { ...figure, note, badge: { label: t('billing.ending'), tone: 'warning' } };
  }
  const note = nextInvoiceOn ? t('billing.nextInvoiceOn', { date: formatter.formatDate(nextInvoiceOn) }) : undefined;
  return { ...figure, note, badge: { label: t('billing.statuses.active'), tone: 'success' } };
}

function describeStatus(t: TFunction, formatter: Formatter, status: BillingStatus): HeroContent {
  const { subscriptionStatus, trialDaysLeft } = status;
  const date = formatter.formatDate(status.trialEndsOn);
  if (subscriptionStatus === 'active') {
    return describeActivePlan(t, formatter, status);
  }
  if (subscriptionStatus === 'past_due') {
    return {
      label: t('billing.amountDue'),
      value: formatter.formatMoney(status.amountDue),
      note: t('billing.pastDue'),
      badge: { label: t('billing.statuses.past_due'), tone: 'danger' },
    };
  }
  if (trialDaysLeft > 0) {
    return {
      label: t('billing.trial'),
      value: t('billing.trialDaysLeft', { count: trialDaysLeft }),
      note: t('billing.trialEndsOn', { date }),
      trialFraction: Math.min(1, trialDaysLeft / TRIAL_DAYS),
    };
  }
  if (subscriptionStatus === 'trial') {
    return { label: t('billing.trial'), value: t('billing.ended'), note: t('billing.trialEndedOn', { date }) };
  }
  return {
    label: t('billing.subscription'),
    value: t('billing.statuses.canceled'),
    note: t('billing.subscriptionEnded'),
  };
}

export function BillingHero({ status }: { status: BillingStatus }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, value, note, badge, trialFraction } = describeStatus(t, useFormatter(), status);
  return (
    <HeroCard>
      <Row align="flex-start" justify="space-between" canWrap>
        <Column style={styles.figure}>
          <HeroFigure size="display" label={label} value={value} />
        </Column>
        {badge && <Badge {...badge} />}
      </Row>
      {trialFraction !== undefined && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.bar, { flex: trialFraction }]} />
          <View style={{ flex: 1 - trialFraction }} />
        </View>
      )}
      {note !== undefined && (
        <Text variant="secondary" color="onHeroSecondary">
          {note}
        </Text>
      )}
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  figure: { flexShrink: 1 },
  track: { flexDirection: 'row', height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.heroMuted },
  bar: { borderRadius: RADIUS.pill, backgroundColor: colors.onHeroSuccess },
}));
