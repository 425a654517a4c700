import type { Instant, LocalDate } from '@fuel-fleet/domain/calendar';
import type { CompanyInput, StationInput, TerminalInput, ZoneInput } from '@fuel-fleet/domain/fleet';
import type { Language } from '@fuel-fleet/domain/language';
import type { Decimal } from '@fuel-fleet/domain/money';
import type { TaxKind } from '@fuel-fleet/domain/provinces';
import type { RateAdjustment, RateBasis } from '@fuel-fleet/domain/rates';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

interface FleetColumns {
  orgId: string;
  id: Generated<string>;
  active: Generated<boolean>;
  updatedAt: Instant | null;
}

export interface FleetTables {
  zones: FleetColumns & ZoneInput;
  companies: FleetColumns & CompanyInput;
  trucks: FleetColumns & {
    unitNumber: string;
    plate: string;
    capacityLitres: ColumnType<Decimal, number, number>;
    previousCapacityLitres: Generated<Decimal>;
  };
  terminals: FleetColumns & TerminalInput;
  stations: FleetColumns & StationInput;
  rates: {
    orgId: string;
    id: Generated<string>;
    terminalId: string;
    stationId: string;
    basis: RateBasis;
    amount: Decimal;
    adjustments: JSONColumnType<RateAdjustment[]>;
    effectiveFrom: LocalDate | null;
    replacedOn: LocalDate | null;
  };
  taxRates: {
    orgId: string;
    id: Generated<string>;
    hstRate: Decimal;
    taxKind: TaxKind;
    effectiveFrom: LocalDate | null;
  };
  driverTaxSettings: {
    orgId: string;
    id: Generated<string>;
    driverId: string;
    hstRegistered: boolean;
    hstNumber: string | null;
    isZeroRated: boolean;
    effectiveFrom: LocalDate;
  };
  memberSyncs: {
    orgId: string;
    userId: string;
    syncedAt: Instant;
    language: Generated<Language>;
  };
}
