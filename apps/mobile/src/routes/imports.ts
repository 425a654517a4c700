import type { BulkRateChange, BulkRateChangePreview } from '@fuel-fleet/domain/bulk-rate-change';
import type { RateType } from '@fuel-fleet/domain/customer-prices';
import type { ImportKind, ImportMapping } from '@fuel-fleet/domain/imports';
import type { PickedDocument } from '../services/documents.ts';

export type ImportRoutes = {
  /** Offers every kind when `kind` is omitted. */
  Import: { kind: ImportKind } | undefined;
  ImportMapping: { kind: ImportKind; file: PickedDocument };
  ImportPreview: { kind: ImportKind; file: PickedDocument; mapping: ImportMapping };
  BulkRateChange: { type: RateType } | undefined;
  BulkRateChangePreview: { type: RateType; change: BulkRateChange; preview: BulkRateChangePreview };
};
