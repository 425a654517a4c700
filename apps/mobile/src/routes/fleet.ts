import type { RateType } from '@fuel-fleet/domain/customer-prices';
import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { Role } from '@fuel-fleet/domain/users';

export type FleetRoutes = {
  /** Creates a record when `recordId` is omitted. A new station takes the company and zone of `previousRecordId`. */
  FleetRecordForm: { type: FleetRecordType; recordId?: string; previousRecordId?: string };
  Rates: { type: RateType } | undefined;
  /** `type` defaults to the driver rate. */
  RateForm: { terminalId: string; stationId: string; type?: RateType };
  Invite: { role: Role } | undefined;
  InviteDetail: { inviteId: string };
  TaxSettings: undefined;
  TaxRateForm: undefined;
  OrganisationForm: undefined;
  Member: { userId: string };
  MemberForm: { userId: string };
  DriverTaxForm: { userId: string };
};
