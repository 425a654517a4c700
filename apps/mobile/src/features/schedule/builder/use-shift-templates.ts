import { DEFAULT_SHIFT_TEMPLATES, type ShiftHours } from '@fuel-fleet/domain/shifts';
import { useMemo } from 'react';
import { useRecords } from '../../../data/queries/records.ts';

/** The organisation's templates by start time, or the defaults. Returns undefined while reading. */
export function useShiftTemplates(): [ShiftHours, ...ShiftHours[]] | undefined {
  const records = useRecords('shift_template');
  return useMemo(() => {
    if (records === undefined) {
      return undefined;
    }
    const [firstTemplate, ...otherTemplates] = records
      .map(({ start, end }) => ({ start, end }))
      .sort((first, second) => (first.start < second.start ? -1 : 1));
    return firstTemplate === undefined ? DEFAULT_SHIFT_TEMPLATES : [firstTemplate, ...otherTemplates];
  }, [records]);
}
