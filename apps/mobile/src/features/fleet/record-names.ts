import type { FleetRecord, ZoneRecord } from '@fuel-fleet/domain/fleet';
import type { TFunction } from 'i18next';

export function getRecordName(t: TFunction, record: FleetRecord): string {
  return record.type === 'truck' ? t('common.unit', { unitNumber: record.unitNumber }) : record.name;
}

/** A member without zones gets every alert, which reads as "All zones". */
export function formatZoneNames(t: TFunction, zones: Map<string, ZoneRecord>, zoneIds: string[]): string {
  const names = zoneIds.flatMap((zoneId) => zones.get(zoneId)?.name ?? []);
  return names.length === 0 ? t('fleet.member.allZones') : names.join(', ');
}
