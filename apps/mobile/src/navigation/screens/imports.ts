import { ImportScreen } from '../../features/imports/ImportScreen.tsx';
import { BulkRateChangeScreen } from '../../features/bulk-rate-change/BulkRateChangeScreen.tsx';
import type { ImportRoutes } from '../../routes/imports.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const IMPORT_SCREENS: ScreenDefinitions<ImportRoutes> = {
  Import: { component: ImportScreen, audience: ['broker'] },
  BulkRateChange: { component: BulkRateChangeScreen, audience: ['broker'] },
};
