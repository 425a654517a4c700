import { z } from 'zod';
import type { Instant } from './calendar.ts';
import { allowBlank, createTextSchema, idSchema, localDateSchema } from './fields.ts';
import {
  buildDriverDayKey,
  listDayShifts,
  pickShiftInput,
  shiftEditsSchema,
  type Shift,
  type ShiftEdit,
} from './shifts.ts';

export const MAX_REQUEST_REASON_LENGTH = 500;

export const requestKindSchema = z.enum(['day_off', 'change', 'swap'], 'REQUIRED');
export type RequestKind = z.infer<typeof requestKindSchema>;
export type RequestStatus = 'pending' | 'approved' | 'denied';

export const scheduleRequestInputSchema = z
  .object({
    kind: requestKindSchema,
    date: localDateSchema,
    swapWithId: allowBlank(idSchema),
    reason: createTextSchema(MAX_REQUEST_REASON_LENGTH),
  })
  .refine((input) => input.kind !== 'swap' || input.swapWithId !== null, { path: ['swapWithId'], error: 'REQUIRED' })
  .overwrite((input) => ({ ...input, swapWithId: input.kind === 'swap' ? input.swapWithId : null }));
export type ScheduleRequestInput = z.infer<typeof scheduleRequestInputSchema>;

/** `version` is the one that the caller saw. The action is refused if the driver has edited the request since. */
export const requestDecisionSchema = z.object({ version: z.int32().optional() });
export type RequestDecision = z.infer<typeof requestDecisionSchema>;

/** `edits` are saved with the approval. The shift editor sends them for a change. */
export const requestApprovalSchema = requestDecisionSchema.extend({ edits: shiftEditsSchema.optional() });
export type RequestApproval = z.infer<typeof requestApprovalSchema>;

export const swapAnswerInputSchema = requestDecisionSchema.extend({
  swapAnswer: z.enum(['accepted', 'declined'], 'REQUIRED'),
});
export type SwapAnswerInput = z.infer<typeof swapAnswerInputSchema>;
export type SwapAnswer = SwapAnswerInput['swapAnswer'];

export interface ScheduleRequestRecord extends Omit<ScheduleRequestInput, 'reason'> {
  type: 'schedule_request';
  id: string;
  orgId: string;
  driverId: string;
  /** The colleague named in a swap does not receive it. */
  reason?: string;
  status: RequestStatus;
  swapAnswer: SwapAnswer | null;
  /** Counts the driver's edits only. */
  version: number;
  updatedAt: Instant;
}

export function pickRequestInput({
  kind,
  date,
  swapWithId,
  reason = '',
}: Pick<ScheduleRequestRecord, keyof ScheduleRequestInput>): ScheduleRequestInput {
  return { kind, date, swapWithId, reason };
}

/** What approving `request` does to `shifts`. A swapped shift keeps its hours and truck. */
export function listApprovalEdits(request: ScheduleRequestRecord, shifts: readonly Shift[]): ShiftEdit[] {
  const { kind, date, driverId, swapWithId } = request;

  function reassignShifts(sourceId: string, targetId: string): ShiftEdit[] {
    return listDayShifts(shifts, { driverId: sourceId, date }).map((shift) => ({
      id: shift.id,
      shift: { ...pickShiftInput(shift), driverId: targetId },
    }));
  }

  if (kind === 'day_off') {
    return listDayShifts(shifts, request).map(({ id }) => ({ id, shift: null }));
  }
  return swapWithId === null ? [] : [...reassignShifts(driverId, swapWithId), ...reassignShifts(swapWithId, driverId)];
}

/** Returns the `buildDriverDayKey` of each approved day off. */
export function collectDayOffKeys(requests: readonly ScheduleRequestRecord[]): Set<string> {
  const daysOff = requests.filter((request) => request.kind === 'day_off' && request.status === 'approved');
  return new Set(daysOff.map(buildDriverDayKey));
}
