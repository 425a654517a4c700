import { z } from 'zod';
import { allowBlank, createTextSchema, emailSchema, idSchema, nameSchema } from './fields.ts';
import { litresSchema } from './litres.ts';

export const zoneInputSchema = z.object({ name: nameSchema });
export const companyInputSchema = z.object({ name: nameSchema, contactEmail: allowBlank(emailSchema) });
export const truckInputSchema = z.object({
  unitNumber: createTextSchema(30),
  plate: createTextSchema(20),
  capacityLitres: litresSchema,
});
export const terminalInputSchema = z.object({ name: nameSchema, city: nameSchema, zoneId: idSchema });
export const stationInputSchema = terminalInputSchema.extend({
  companyId: idSchema,
  address: allowBlank(createTextSchema(200)),
});

export type ZoneInput = z.infer<typeof zoneInputSchema>;
export type CompanyInput = z.infer<typeof companyInputSchema>;
export type TruckInput = z.infer<typeof truckInputSchema>;
export type TerminalInput = z.infer<typeof terminalInputSchema>;
export type StationInput = z.infer<typeof stationInputSchema>;

interface FleetRecordBase<Type extends string> {
  type: Type;
  id: string;
  orgId: string;
  /** False when archived: hidden from pickers, and still shown on the records that reference it. */
  active: boolean;
}

export type ZoneRecord = FleetRecordBase<'zone'> & ZoneInput;
/** Only brokers receive `contactEmail`. */
export type CompanyRecord = FleetRecordBase<'company'> & { name: string; contactEmail?: string | null };
export type TruckRecord = FleetRecordBase<'truck'> & TruckInput;
export type TerminalRecord = FleetRecordBase<'terminal'> & TerminalInput;
export type StationRecord = FleetRecordBase<'station'> & StationInput;

export type FleetRecord = ZoneRecord | CompanyRecord | TruckRecord | TerminalRecord | StationRecord;
export type FleetRecordType = FleetRecord['type'];

export const FLEET_RESOURCE_PATHS: Record<FleetRecordType, string> = {
  zone: '/zones',
  company: '/companies',
  truck: '/trucks',
  terminal: '/terminals',
  station: '/stations',
};
