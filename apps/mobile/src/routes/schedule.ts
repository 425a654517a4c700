export type ScheduleRoutes = {
  ScheduleBuilder: undefined;
  RequestInbox: undefined;
  ScheduleRequest: { requestId: string };
};
