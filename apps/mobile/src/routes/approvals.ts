export type ApprovalRoutes = {
  Approvals: undefined;
  LoadReview: { loadId: string };
  LoadSearch: undefined;
  AuditLog: undefined;
};
