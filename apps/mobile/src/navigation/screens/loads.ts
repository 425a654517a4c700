import { EditLoadScreen } from '../../features/load-form/EditLoadScreen.tsx';
import { NewLoadScreen } from '../../features/load-form/NewLoadScreen.tsx';
import { LoadDetailScreen } from '../../features/loads/LoadDetailScreen.tsx';
import { PhotoViewerScreen } from '../../features/photo-viewer/PhotoViewerScreen.tsx';
import type { LoadRoutes } from '../../routes/loads.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const LOAD_SCREENS: ScreenDefinitions<LoadRoutes> = {
  NewLoad: { component: NewLoadScreen, audience: ['driver'], isSheet: true },
  EditLoad: { component: EditLoadScreen, audience: ['driver'], isSheet: true },
  LoadDetail: { component: LoadDetailScreen, audience: ['driver'] },
  PhotoViewer: { component: PhotoViewerScreen, audience: ['broker', 'driver', 'mechanic'], isSheet: true },
};
