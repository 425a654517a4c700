export type ScheduleErrorCode = never;
