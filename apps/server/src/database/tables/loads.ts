import type { Accessorial, AccessorialAmounts, AccessorialPrices } from '@fuel-fleet/domain/accessorials';
import type { Instant, LocalDate } from '@fuel-fleet/domain/calendar';
import type { LoadStatus, Product, ProductLine, ReviewFlag } from '@fuel-fleet/domain/loads';
import type { Decimal, Money } from '@fuel-fleet/domain/money';
import type { PayBreakdown } from '@fuel-fleet/domain/pay';
import type { ColumnType, Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface LoadTables {
  loads: {
    orgId: string;
    id: string;
    driverId: string;
    truckId: string;
    terminalId: string;
    stationId: string;
    bolNumber: string;
    normalizedBolNumber: GeneratedAlways<string>;
    reversedBolNumber: GeneratedAlways<string>;
    product: Product;
    litres: ColumnType<Decimal, number, number>;
    productLines: JSONColumnType<ProductLine[]>;
    loadedAt: Instant;
    localDate: LocalDate;
    payWeekStart: LocalDate;
    notes: string | null;
    photoPaths: string[];
    /** The ids of the photos whose bytes have not arrived. */
    missingFileIds: string[];
    accessorials: JSONColumnType<Accessorial[]>;
    accessorialAmounts: JSONColumnType<AccessorialAmounts>;
    status: LoadStatus;
    rejectReason: string | null;
    payAmount: Money | null;
    payBreakdown: JSONColumnType<PayBreakdown | null, string | null, string | null>;
    /** The customer's price at approval. Drivers never receive it. */
    billedAmount: Money | null;
    /** The station's company at approval. */
    companyId: string | null;
    entryFlags: ReviewFlag[];
    isDuplicateBol: Generated<boolean>;
    version: number;
    editSeriesId: string | null;
    editNumber: number;
    editedAt: Instant;
    updatedAt: Instant;
    isDeleted: boolean;
    /** Advances on every write. */
    syncSequence: GeneratedAlways<string>;
  };
  accessorialPrices: AccessorialPrices & { orgId: string };
  auditEntries: {
    id: GeneratedAlways<string>;
    orgId: string;
    actorId: string;
    recordType: string;
    recordId: string;
    action: string;
    details: JSONColumnType<object>;
    createdAt: Instant;
  };
}
