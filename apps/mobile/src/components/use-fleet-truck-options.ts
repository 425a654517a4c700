import type { TruckRecord } from '@fuel-fleet/domain/fleet';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../data/queries/reference-data.ts';
import { useFormatter } from '../i18n/formatter-context.ts';
import type { PickerOption } from '../ui/PickerSheet.tsx';

/** The trucks for which `isIncluded` is true, by unit number. Without it, archived trucks are included. */
export function useFleetTruckOptions(isIncluded: (truck: TruckRecord) => boolean = () => true): PickerOption[] {
  const { t } = useTranslation();
  const { trucks } = useReferenceData();
  return useFormatter()
    .sortByName(trucks.values(), (truck) => truck.unitNumber)
    .filter(isIncluded)
    .map(({ id, unitNumber, plate }) => ({ value: id, label: t('common.unit', { unitNumber }), detail: plate }));
}
