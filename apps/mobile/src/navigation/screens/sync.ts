import { SyncScreen } from '../../features/sync/SyncScreen.tsx';
import type { SyncRoutes } from '../../routes/sync.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const SYNC_SCREENS: ScreenDefinitions<SyncRoutes> = {
  Sync: { component: SyncScreen, audience: ['broker', 'driver', 'mechanic'] },
};
