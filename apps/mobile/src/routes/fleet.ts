import type { Role } from '@fuel-fleet/domain/users';

export type FleetRoutes = {
  Rates: undefined;
  RateForm: { terminalId: string; stationId: string };
  Invite: { role: Role } | undefined;
  TaxSettings: undefined;
  Member: { userId: string };
};
