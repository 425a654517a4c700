import type { RemoteConfig } from '@fuel-fleet/domain/http';

/** Applies until `GET /config` answers, and whenever it fails. */
export const BUNDLED_CONFIG: RemoteConfig = { mechanics_enabled: false };
