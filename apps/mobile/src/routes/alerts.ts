export type AlertRoutes = {
  AlertFeed: undefined;
  AlertDetail: { alertId: string };
  /** `sourceAlertId` names a past alert to post again. */
  NewAlert: { sourceAlertId: string } | undefined;
  EditAlert: { alertId: string };
  NotificationSettings: undefined;
};
