export type AlertRoutes = { NotificationSettings: undefined };
