export type InsightRoutes = object;
