export type AccountRoutes = { Welcome: undefined; Reauthenticate: undefined; Settings: undefined };
