/** Returns the audit entries of one record type in a fleet, oldest first. */
export function listAuditEntries(fleet, recordType) {
  return fleet.server.dependencies.database.runTenantQuery(fleet.orgId, ({ transaction }) =>
    transaction.selectFrom('auditEntries').selectAll().where('recordType', '=', recordType).orderBy('id').execute(),
  );
}
