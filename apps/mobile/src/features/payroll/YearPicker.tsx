import { getYear } from '@fuel-fleet/domain/pay-statements';
import type { ReactNode } from 'react';
import { useToday } from '../../data/queries/current-time.ts';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';

/** Starts with the year before the organisation signed up, since it may have entered earlier loads. */
export function YearPicker({ year, onChange }: { year: number; onChange: (year: number) => void }): ReactNode {
  const currentYear = getYear(useToday());
  const firstYear = getYear(useReferenceData().organisation.createdAt) - 1;
  const options = Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index);
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip key={option} label={String(option)} isSelected={option === year} onPress={() => onChange(option)} />
      ))}
    </ChipRow>
  );
}
