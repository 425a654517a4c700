import type { Instant } from '@fuel-fleet/domain/calendar';
import type { RequestStatus, ScheduleRequestInput, SwapAnswer } from '@fuel-fleet/domain/schedule-requests';
import type { Shift, ShiftHours } from '@fuel-fleet/domain/shifts';
import type { Generated } from 'kysely';

export interface ScheduleTables {
  shifts: Shift & { orgId: string };
  shiftTemplates: ShiftHours & { orgId: string; id: Generated<string> };
  scheduleRequests: ScheduleRequestInput & {
    orgId: string;
    id: string;
    driverId: string;
    status: RequestStatus;
    swapAnswer: SwapAnswer | null;
    version: number;
    editSeriesId: string | null;
    editNumber: number;
    editedAt: Instant;
    isWithdrawn: boolean;
  };
}
