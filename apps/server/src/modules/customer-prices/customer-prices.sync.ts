import type { CustomerPriceSyncRecord } from '@fuel-fleet/domain/customer-prices';
import type { RecordReaders } from '../sync/record-reader.ts';

export const CUSTOMER_PRICE_READERS: RecordReaders<CustomerPriceSyncRecord['type']> = {};
