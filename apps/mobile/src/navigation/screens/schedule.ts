import { ScheduleBuilderScreen } from '../../features/schedule/ScheduleBuilderScreen.tsx';
import { RequestInboxScreen } from '../../features/schedule/RequestInboxScreen.tsx';
import { ScheduleRequestScreen } from '../../features/schedule/ScheduleRequestScreen.tsx';
import type { ScheduleRoutes } from '../../routes/schedule.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const SCHEDULE_SCREENS: ScreenDefinitions<ScheduleRoutes> = {
  ScheduleBuilder: { component: ScheduleBuilderScreen, audience: ['broker'] },
  RequestInbox: { component: RequestInboxScreen, audience: ['broker'] },
  ScheduleRequest: { component: ScheduleRequestScreen, audience: ['broker', 'driver'] },
};
