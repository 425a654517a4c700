import type { ImportKind } from '@fuel-fleet/domain/imports';

export type ImportRoutes = { Import: { kind: ImportKind } | undefined; BulkRateChange: undefined };
