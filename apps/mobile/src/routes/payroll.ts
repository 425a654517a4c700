export type PayrollRoutes = { Statement: { statementId: string } };
