import type { AlertRecord } from '@fuel-fleet/domain/alerts';
import type { PushType } from '@fuel-fleet/domain/push';

export interface AlertTables {
  alerts: Omit<AlertRecord, 'type' | 'zoneIds'>;
  alertZones: { orgId: string; alertId: string; zoneId: string };
  pushTokens: { token: string; orgId: string; userId: string; sessionId: string };
  /** `id` is the user's id. */
  pushSettings: { orgId: string; id: string; disabledTypes: PushType[] };
}
