import type { InsightRoutes } from '../../routes/insights.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const INSIGHT_SCREENS: ScreenDefinitions<InsightRoutes> = {};
