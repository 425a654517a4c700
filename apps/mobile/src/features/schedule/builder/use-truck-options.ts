import { sortShifts, type DriverDay, type Shift } from '@fuel-fleet/domain/shifts';
import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../../data/queries/reference-data.ts';
import { useFormatter } from '../../../i18n/formatter-context.ts';
import { joinDetails } from '../../../i18n/formatter.ts';
import type { PickerOption } from '../../../ui/PickerSheet.tsx';
import { useShiftFormat } from '../shifts/use-shift-format.ts';
import { NO_TRUCK } from './day-form.ts';

/** The active trucks and any archived one that `day` uses, each with the other drivers' bookings of that date. */
export function useTruckOptions(day: DriverDay, shifts: readonly Shift[]): PickerOption[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatHours } = useShiftFormat();
  const { trucks, users } = useReferenceData();
  const dateShifts = sortShifts(shifts.filter((shift) => shift.date === day.date));

  function formatBookings(truckId: string): string {
    const lines = dateShifts
      .filter((shift) => shift.truckId === truckId && shift.driverId !== day.driverId)
      .map((shift) => joinDetails(users.get(shift.driverId)?.fullName, formatHours(shift, 'short')));
    return lines.length === 0 ? t('schedule.editor.truckFree') : lines.join('\n');
  }

  const options = formatter
    .sortByName(trucks.values(), (truck) => truck.unitNumber)
    .filter(
      ({ id, active }) => active || dateShifts.some((shift) => shift.truckId === id && shift.driverId === day.driverId),
    )
    .map(({ id, unitNumber }) => ({ value: id, label: t('common.unit', { unitNumber }), detail: formatBookings(id) }));
  return [{ value: NO_TRUCK, label: t('schedule.editor.noTruck') }, ...options];
}
