import type { CustomerPriceSyncRecord } from '@fuel-fleet/domain/customer-prices';
import { listRates } from '../rates/rates.repository.ts';
import type { RecordReaders } from '../sync/record-reader.ts';

export const CUSTOMER_PRICE_READERS: RecordReaders<CustomerPriceSyncRecord['type']> = {
  customer_price: { roles: ['broker'], listVisibleRecords: (scope, ids) => listRates(scope, 'customer_price', ids) },
};
