import type { LocalDate } from './calendar.ts';
import { groupItems } from './collections.ts';
import { buildDriverDayKey, getLocalStart, getShiftEndDate, sortShifts, type Shift } from './shifts.ts';

export type ScheduleWarningKind = 'driver_overlap' | 'truck_overlap' | 'day_off' | 'driver_document' | 'truck_document';

export interface ScheduleWarning {
  kind: ScheduleWarningKind;
  /** The driver or truck concerned. */
  ownerId: string;
  shifts: Shift[];
}

export interface WarningContext {
  /** Includes the day before and the day after the checked shifts, because overnight shifts cross dates. */
  shifts: readonly Shift[];
  dayOffKeys: ReadonlySet<string>;
  hasExpiredDocument: (ownerId: string, date: LocalDate) => boolean;
}

type OwnerField = 'driverId' | 'truckId';

/** A shift that starts at the minute another ends does not overlap it. */
function collectOverlappingIds(shifts: readonly Shift[], ownerField: OwnerField): Set<string> {
  const overlappingIds = new Set<string>();
  for (const ownerShifts of groupItems(shifts, (shift) => shift[ownerField]).values()) {
    let latest = { id: '', localEnd: '' };
    for (const shift of sortShifts(ownerShifts)) {
      if (getLocalStart(shift) < latest.localEnd) {
        overlappingIds.add(shift.id).add(latest.id);
      }
      const localEnd = `${getShiftEndDate(shift)}T${shift.end}`;
      if (localEnd > latest.localEnd) {
        latest = { id: shift.id, localEnd };
      }
    }
  }
  return overlappingIds;
}

/** Returns one warning per kind and owner, with those of `checkedShifts` that cause it. */
export function listScheduleWarnings(checkedShifts: readonly Shift[], context: WarningContext): ScheduleWarning[] {
  const { shifts, dayOffKeys, hasExpiredDocument } = context;
  const driverOverlapIds = collectOverlappingIds(shifts, 'driverId');
  const truckOverlapIds = collectOverlappingIds(shifts, 'truckId');

  function listWarningsOfKind(
    kind: ScheduleWarningKind,
    ownerField: OwnerField,
    isAffected: (shift: Shift, ownerId: string) => boolean,
  ): ScheduleWarning[] {
    return [...groupItems(checkedShifts, (shift) => shift[ownerField])].flatMap(([ownerId, ownerShifts]) => {
      if (ownerId === null) {
        return [];
      }
      const affectedShifts = ownerShifts.filter((shift) => isAffected(shift, ownerId));
      return affectedShifts.length === 0 ? [] : { kind, ownerId, shifts: sortShifts(affectedShifts) };
    });
  }

  return [
    ...listWarningsOfKind('driver_overlap', 'driverId', (shift) => driverOverlapIds.has(shift.id)),
    ...listWarningsOfKind('truck_overlap', 'truckId', (shift) => truckOverlapIds.has(shift.id)),
    ...listWarningsOfKind('day_off', 'driverId', (shift) => dayOffKeys.has(buildDriverDayKey(shift))),
    ...listWarningsOfKind('driver_document', 'driverId', (shift, ownerId) => hasExpiredDocument(ownerId, shift.date)),
    ...listWarningsOfKind('truck_document', 'truckId', (shift, ownerId) => hasExpiredDocument(ownerId, shift.date)),
  ];
}
