import { getLocalDate } from '@fuel-fleet/domain/calendar';
import type { FleetRecord } from '@fuel-fleet/domain/fleet';
import { formatInviteCode, type InviteRecord } from '@fuel-fleet/domain/invites';
import type { UserRecord } from '@fuel-fleet/domain/users';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingInvites } from '../../data/queries/pending-invites.ts';
import { useReferenceData, type ReferenceData } from '../../data/queries/reference-data.ts';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { joinDetails, type Formatter } from '../../i18n/formatter.ts';
import { formatZoneNames, getRecordName } from './record-names.ts';
import type { Segment } from './segments.ts';

/** One row of the Fleet tab. A search matches its `title` and `subtitle`. */
export interface FleetItem {
  record: FleetRecord | UserRecord | InviteRecord;
  segment: Segment;
  status: 'invited' | 'active' | 'inactive';
  title: string;
  subtitle: string;
}

function countActiveRecords<Item extends FleetRecord>(
  records: Map<string, Item>,
  isCounted: (record: Item) => boolean,
): number {
  return [...records.values()].filter((record) => record.active && isCounted(record)).length;
}

function describeRecord(
  t: TFunction,
  formatter: Formatter,
  referenceData: ReferenceData,
  record: FleetRecord | UserRecord,
): string {
  const { zones, companies, terminals, stations } = referenceData;
  switch (record.type) {
    case 'user':
      return record.role === 'driver'
        ? joinDetails(record.phone, formatZoneNames(t, zones, record.zoneIds))
        : record.email;
    case 'truck':
      return joinDetails(record.plate, formatter.formatLitres(record.capacityLitres));
    case 'terminal':
      return joinDetails(record.city, zones.get(record.zoneId)?.name);
    case 'station':
      return joinDetails(record.address, record.city, companies.get(record.companyId)?.name);
    case 'company':
      return t('fleet.stationCount', {
        count: countActiveRecords(stations, (station) => station.companyId === record.id),
      });
    case 'zone':
      return joinDetails(
        t('fleet.terminalCount', { count: countActiveRecords(terminals, (terminal) => terminal.zoneId === record.id) }),
        t('fleet.stationCount', { count: countActiveRecords(stations, (station) => station.zoneId === record.id) }),
      );
  }
}

/** Lists the members and fleet records, sorted by title. */
export function useFleetItems(): FleetItem[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const referenceData = useReferenceData();
  return useMemo(() => {
    const { users, companies, trucks, terminals, stations, zones } = referenceData;
    const records = [users, companies, trucks, terminals, stations, zones].flatMap((recordsById) => [
      ...recordsById.values(),
    ]);
    const items = records.map((record): FleetItem => ({
      record,
      segment: record.type === 'user' ? record.role : record.type,
      status: record.active ? 'active' : 'inactive',
      title: record.type === 'user' ? record.fullName : getRecordName(t, record),
      subtitle: joinDetails(
        !record.active && t(record.type === 'user' ? 'fleet.deactivated' : 'fleet.archived'),
        describeRecord(t, formatter, referenceData, record),
      ),
    }));
    return formatter.sortByName(items, (item) => item.title);
  }, [t, formatter, referenceData]);
}

/** Lists the invites that can still be used. Returns undefined while reading. */
export function usePendingInviteItems(): FleetItem[] | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useReferenceData().organisation;
  const items = usePendingInvites()?.map((invite): FleetItem => ({
    record: invite,
    segment: invite.role,
    status: 'invited',
    title: invite.label ?? t(`common.role.${invite.role}`),
    subtitle: joinDetails(
      formatInviteCode(invite.code),
      t('fleet.invite.expires', { date: formatter.formatDate(getLocalDate(invite.expiresAt, timeZone)) }),
    ),
  }));
  return items && formatter.sortByName(items, (item) => item.title);
}
