import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import { listRates } from '../rates/rates.repository.ts';
import { isBrokerOrOwner, type RecordReader, type RecordReaders } from '../sync/record-reader.ts';
import { listDriverTaxSettings, listTaxRates } from '../tax/tax.repository.ts';
import { toFleetRecord } from './fleet-records.ts';
import { listFleetRows } from './fleet.repository.ts';

function createFleetReader<Type extends FleetRecordType>(type: Type): RecordReader<Type> {
  return {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      const rows = await listFleetRows(scope, type, ids);
      return rows.map((row) => toFleetRecord(type, row, caller.role));
    },
  };
}

export const FLEET_READERS: RecordReaders<FleetRecordType | 'rate' | 'tax_rate' | 'driver_tax_setting'> = {
  zone: createFleetReader('zone'),
  company: createFleetReader('company'),
  truck: createFleetReader('truck'),
  terminal: createFleetReader('terminal'),
  station: createFleetReader('station'),
  rate: { roles: ['broker', 'driver'], listVisibleRecords: (scope, ids) => listRates(scope, 'rate', ids) },
  tax_rate: { roles: ['broker', 'driver'], listVisibleRecords: listTaxRates },
  driver_tax_setting: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      const settings = await listDriverTaxSettings(scope, ids);
      return settings.filter((setting) => isBrokerOrOwner(caller, setting.driverId));
    },
  },
};
