import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import type { DriverDay } from '@fuel-fleet/domain/shifts';

export type ScheduleRoutes = {
  ScheduleBuilder: undefined;
  /** Saving also approves `changeRequest`. */
  ShiftEditor: DriverDay & { changeRequest?: Pick<ScheduleRequestRecord, 'id' | 'version' | 'reason'> };
  ShiftTemplates: undefined;
  EmailSchedule: { weekStart: LocalDate };
  RequestInbox: undefined;
  ScheduleRequest: { requestId: string };
  NewScheduleRequest: { date?: LocalDate };
  EditScheduleRequest: { requestId: string };
};
