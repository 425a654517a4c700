import { bulkRateChangeSchema, confirmedBulkRateChangeSchema } from '@fuel-fleet/domain/bulk-rate-change';
import { RATE_PATHS, RATE_TYPES } from '@fuel-fleet/domain/customer-prices';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { applyBulkRateChange, previewBulkRateChange } from './bulk-rate-changes.service.ts';

export function registerBulkRateChangeRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  for (const type of RATE_TYPES) {
    const path = `${RATE_PATHS[type]}/bulk-change`;

    app.post(`${path}/preview`, { config, schema: { body: bulkRateChangeSchema } }, (request) =>
      previewBulkRateChange(dependencies, request.caller, type, request.body),
    );

    app.post(path, { config, schema: { body: confirmedBulkRateChangeSchema } }, (request) =>
      applyBulkRateChange(dependencies, request.caller, type, request.body),
    );
  }
}
