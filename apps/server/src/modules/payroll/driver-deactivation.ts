import type { Instant } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';

export async function deleteLaterAdjustments(
  _scope: TenantScope,
  _caller: Caller,
  _driverId: string,
  _now: Instant,
): Promise<void> {}
