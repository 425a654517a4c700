import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { EffectiveDated } from '@fuel-fleet/domain/effective-dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NextVersionBanner } from '../../../components/VersionHistory.tsx';
import { WeekPicker } from '../../../components/WeekPicker.tsx';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { Column } from '../../../ui/layout.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';

interface EffectiveWeekFieldProps {
  weekStart: LocalDate;
  /** The existing versions of the setting. */
  versions: readonly EffectiveDated[];
  onChange: (weekStart: LocalDate) => void;
}

/** Picks the open week from which a tax change applies. */
export function EffectiveWeekField({ weekStart, versions, onChange }: EffectiveWeekFieldProps): ReactNode {
  const { t } = useTranslation();
  const { firstOpenWeekStart } = useReferenceData().organisation;
  return (
    <Column gap="sm">
      <SectionHeader title={t('fleet.tax.effectiveWeek')} />
      <WeekPicker weekStart={weekStart} firstWeekStart={firstOpenWeekStart ?? undefined} onChange={onChange} />
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {t('fleet.tax.effectiveWeekHint')}
      </Text>
      <NextVersionBanner versions={versions} effectiveFrom={weekStart} />
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
});
