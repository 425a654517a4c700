export type PrivacyRoutes = object;
