export interface ExportedTable {
  name: string;
  /** The default is `orgId`. */
  orgColumn?: string;
  /** Unique within an organisation, and indexed. The default is `id`. */
  keyColumns?: string[];
  /** Marks the rows that a user has deleted. */
  deletionColumn?: string;
  secretColumns?: string[];
}

/** The tables of the organisation export. A test fails for a table that is neither here nor on its list of exceptions. */
export const EXPORTED_TABLES: ExportedTable[] = [
  { name: 'accessorial_prices', keyColumns: ['orgId'] },
  { name: 'alert_zones', keyColumns: ['alertId', 'zoneId'] },
  { name: 'alerts' },
  { name: 'audit_entries', keyColumns: ['createdAt', 'id'] },
  { name: 'companies' },
  { name: 'compliance_docs', deletionColumn: 'isDeleted' },
  { name: 'customer_prices' },
  { name: 'document_requests' },
  { name: 'driver_tax_settings' },
  { name: 'expenses' },
  { name: 'invites', secretColumns: ['code'] },
  { name: 'invoices', orgColumn: 'customerId', keyColumns: ['number'], secretColumns: ['paymentReference'] },
  { name: 'loads', deletionColumn: 'isDeleted', secretColumns: ['syncSequence'] },
  { name: 'member_syncs', keyColumns: ['userId'] },
  { name: 'organisations', orgColumn: 'id', secretColumns: ['syncEpoch'] },
  { name: 'pay_adjustments' },
  { name: 'pay_statements' },
  { name: 'privacy_consents', keyColumns: ['userId', 'noticeVersion'] },
  { name: 'rates' },
  { name: 'repair_requests' },
  { name: 'schedule_requests', deletionColumn: 'isWithdrawn' },
  { name: 'shift_templates' },
  { name: 'shifts' },
  { name: 'stations' },
  { name: 'tax_rates' },
  { name: 'terminals' },
  { name: 'trucks' },
  { name: 'users', secretColumns: ['passwordHash'] },
  { name: 'zones' },
];
