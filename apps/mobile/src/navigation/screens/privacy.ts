import type { PrivacyRoutes } from '../../routes/privacy.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const PRIVACY_SCREENS: ScreenDefinitions<PrivacyRoutes> = {};
