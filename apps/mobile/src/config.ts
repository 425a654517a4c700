import type { RemoteConfig } from '@fuel-fleet/domain/http';

/** Applies from each start of the app until `GET /config` answers. Read flags with `useRemoteConfig`. */
export const BUNDLED_CONFIG: RemoteConfig = { mechanics_enabled: false, purchase_link_hidden_on: ['ios', 'android'] };
