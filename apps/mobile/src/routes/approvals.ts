export type ApprovalRoutes = {
  Approvals: undefined;
  /** After a decision, the screen advances through `queueIds`. Without them it closes. */
  LoadReview: { loadId: string; queueIds?: string[] };
  LoadComparison: { loadId: string };
  LoadHistory: { loadId: string };
  LoadSearch: undefined;
  EnterLoad: undefined;
  AccessorialPrices: undefined;
  AuditLog: undefined;
};
