import { EmailScheduleScreen } from '../../features/schedule/EmailScheduleScreen.tsx';
import { EditRequestScreen, NewRequestScreen } from '../../features/schedule/RequestFormScreens.tsx';
import { RequestInboxScreen } from '../../features/schedule/RequestInboxScreen.tsx';
import { ScheduleBuilderScreen } from '../../features/schedule/ScheduleBuilderScreen.tsx';
import { ScheduleRequestScreen } from '../../features/schedule/ScheduleRequestScreen.tsx';
import { ShiftEditorScreen } from '../../features/schedule/ShiftEditorScreen.tsx';
import { ShiftTemplatesScreen } from '../../features/schedule/ShiftTemplatesScreen.tsx';
import type { ScheduleRoutes } from '../../routes/schedule.ts';
import type { ScreenDefinitions } from '../screen-definition.ts';

export const SCHEDULE_SCREENS: ScreenDefinitions<ScheduleRoutes> = {
  ScheduleBuilder: { component: ScheduleBuilderScreen, audience: ['broker'] },
  ShiftEditor: { component: ShiftEditorScreen, audience: ['broker'], isSheet: true },
  ShiftTemplates: { component: ShiftTemplatesScreen, audience: ['broker'], isSheet: true },
  EmailSchedule: { component: EmailScheduleScreen, audience: ['broker'] },
  RequestInbox: { component: RequestInboxScreen, audience: ['broker'] },
  ScheduleRequest: { component: ScheduleRequestScreen, audience: ['broker', 'driver'] },
  NewScheduleRequest: { component: NewRequestScreen, audience: ['driver'], isSheet: true },
  EditScheduleRequest: { component: EditRequestScreen, audience: ['driver'], isSheet: true },
};
