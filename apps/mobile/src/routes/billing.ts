export type BillingRoutes = { Billing: undefined };
