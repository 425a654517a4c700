import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { Role } from '@fuel-fleet/domain/users';

export type FleetRoutes = {
  /** Creates a record when `recordId` is omitted. */
  FleetRecordForm: { type: FleetRecordType; recordId?: string };
  Rates: undefined;
  RateForm: { terminalId: string; stationId: string };
  Invite: { role: Role } | undefined;
  InviteDetail: { inviteId: string };
  TaxSettings: undefined;
  TaxRateForm: undefined;
  OrganisationForm: undefined;
  Member: { userId: string };
  MemberForm: { userId: string };
  DriverTaxForm: { userId: string };
};
