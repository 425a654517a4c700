import { BulkRateChangePreviewScreen } from '../../features/bulk-rate-change/BulkRateChangePreviewScreen.tsx';
import { BulkRateChangeScreen } from '../../features/bulk-rate-change/BulkRateChangeScreen.tsx';
import { ImportMappingScreen } from '../../features/imports/ImportMappingScreen.tsx';
import { ImportPreviewScreen } from '../../features/imports/ImportPreviewScreen.tsx';
import { ImportScreen } from '../../features/imports/ImportScreen.tsx';
import type { ImportRoutes } from '../../routes/imports.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const IMPORT_SCREENS: ScreenDefinitions<ImportRoutes> = {
  Import: { component: ImportScreen, audience: ['broker'] },
  ImportMapping: { component: ImportMappingScreen, audience: ['broker'] },
  ImportPreview: { component: ImportPreviewScreen, audience: ['broker'] },
  BulkRateChange: { component: BulkRateChangeScreen, audience: ['broker'] },
  BulkRateChangePreview: { component: BulkRateChangePreviewScreen, audience: ['broker'] },
};
