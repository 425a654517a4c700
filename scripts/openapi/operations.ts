import { FLEET_RESOURCE_PATHS } from '@fuel-fleet/domain/fleet';
import { describeDownload, describePage, type Operation, type Operations } from './operation.ts';

const SESSION = 'The tokens and the user';
const BULK_PREVIEW = 'The changes, and the hash that confirms them';

function describeSubscriptionPage(summary: string): Operation {
  return describePage(`${summary} (needs the token of a billing link)`);
}

function describeFleetResources(): Operations {
  const operations: Operations = {};
  for (const [type, path] of Object.entries(FLEET_RESOURCE_PATHS)) {
    const result = `The ${type}`;
    operations[`POST ${path}`] = { summary: `Create a ${type}`, result };
    operations[`PUT ${path}/:id`] = { summary: `Replace the fields of a ${type}`, result };
    operations[`POST ${path}/:id/archive`] = { summary: `Archive a ${type}`, result };
    operations[`POST ${path}/:id/restore`] = { summary: `Restore an archived ${type}`, result };
    operations[`DELETE ${path}/:id`] = { summary: `Delete a ${type} that nothing references` };
  }
  return operations;
}

export const OPERATIONS_BY_TAG: Record<string, Operations> = {
  Status: {
    'GET /health': { summary: 'Check that the process is live', result: 'The status' },
    'GET /ready': { summary: 'Check that the process can use its database', result: 'The status' },
    'GET /config': {
      summary: "Get the app's remote configuration",
      result: 'The settings, such as `mechanics_enabled`',
    },
    'GET /last-restore': { summary: 'Get the time of the last restore from a backup', result: 'The time' },
  },
  Accounts: {
    'POST /auth/sign-up': { summary: 'Create an organisation, or join one with an invite code', result: SESSION },
    'POST /auth/sign-in': { summary: 'Sign in with a password or an e-mailed code', result: SESSION },
    'POST /auth/magic-link': { summary: 'E-mail a link and a code' },
    'POST /auth/password-reset': { summary: 'Set a new password with an e-mailed code', result: SESSION },
    'POST /auth/link/sign-in': { summary: 'Sign in with the token of an e-mailed link', result: SESSION },
    'POST /auth/link/password-reset': { summary: 'Set a new password with the token of a link', result: SESSION },
    'POST /auth/refresh': { summary: 'Get a new access token', result: SESSION },
    'POST /auth/sign-out': { summary: 'End the current session' },
    'GET /auth/link': describePage('Open an e-mailed link in the app'),
    'PATCH /account': { summary: "Edit the caller's profile", result: 'The user' },
    'POST /auth/password': { summary: "Change the caller's password" },
    'GET /auth/sessions': { summary: "List the caller's signed-in devices", result: 'The sessions' },
    'DELETE /auth/sessions': { summary: 'Sign out every other device' },
    'DELETE /auth/sessions/:id': { summary: 'Sign out one device' },
  },
  Privacy: {
    'GET /account': { summary: "Get the caller's consent and account status", result: 'The status' },
    'POST /account/consent': { summary: 'Accept a version of the privacy notice', result: 'The status' },
    'GET /account/export': describeDownload("Export the caller's personal data", 'application/zip'),
    'GET /organisation/export': describeDownload("Export the organisation's data", 'application/zip'),
    'DELETE /account': { summary: "Delete the caller's account" },
    'DELETE /organisation': { summary: 'Delete the organisation and all of its data' },
    'GET /privacy': describePage('Show the privacy notice'),
    'GET /delete-account': describePage('Show the account deletion form'),
    'POST /delete-account': describePage('E-mail a code for the deletion'),
    'POST /delete-account/code': describePage('Check the code, and ask for confirmation'),
    'POST /delete-account/confirm': describePage('Confirm the deletion'),
  },
  Billing: {
    'GET /billing/status': { summary: 'Get the subscription', result: 'The subscription' },
    'POST /billing/links': { summary: 'Create a short-lived link to a subscription page', result: 'The link' },
    'GET /billing': describePage('Show the form that requests a link'),
    'POST /billing': describePage('E-mail a link to a broker'),
    'GET /billing/overview': describeSubscriptionPage('Show the subscription and its invoices'),
    'GET /billing/plan': describeSubscriptionPage('Show the plans'),
    'POST /billing/plan': describeSubscriptionPage('Subscribe, or change the plan or address'),
    'GET /billing/invoice': describeSubscriptionPage('Show an invoice'),
    'GET /billing/cancel': describeSubscriptionPage('Ask to confirm a cancellation'),
    'POST /billing/cancel': describeSubscriptionPage('Stop the renewal'),
    'POST /billing/resume': describeSubscriptionPage('Resume the renewal'),
  },
  Sync: {
    'GET /sync/changes': {
      summary: 'Pull the records changed since a cursor',
      result: 'A page of changes',
    },
    'POST /sync/push': { summary: 'Push offline edits', result: 'A result for each record' },
    'GET /chat': {
      summary: 'Open the WebSocket, which its first message authenticates',
      result: 'An upgrade (101)',
      isWebSocket: true,
    },
    'PUT /files/:id': { summary: 'Upload a JPEG, PNG, WebP or PDF', result: "The file's path", hasRawBody: true },
    'GET /files/:id': describeDownload('Download a file or its thumbnail', 'image/jpeg', 'application/pdf'),
  },
  Fleet: describeFleetResources(),
  Members: {
    'POST /invites': { summary: 'Create an invite', result: 'The invite, with `code`' },
    'DELETE /invites/:id': { summary: 'Revoke an unused invite' },
    'GET /invite/:code': describePage('Open an invite in the app'),
    'PATCH /users/:id': { summary: 'Edit a member', result: 'The user' },
    'GET /users/:id/sync-status': { summary: "Get the time of a member's last pull", result: 'The time' },
    'POST /users/:id/deactivate': { summary: 'Deactivate a member and end their sessions', result: 'The user' },
    'POST /users/:id/reactivate': { summary: 'Reactivate a member', result: 'The user' },
    'PATCH /organisation': {
      summary: "Edit the organisation's name, province or time zone",
      result: 'The organisation',
    },
  },
  Rates: {
    'POST /rates': { summary: "Set a route's driver rate from a date", result: 'The rate' },
    'DELETE /rates/:id': { summary: 'Delete one version of a driver rate' },
    'POST /customer-prices': { summary: "Set a route's customer price from a date", result: 'The price' },
    'DELETE /customer-prices/:id': { summary: 'Delete one version of a customer price' },
    'GET /accessorial-prices': { summary: 'Get the prices of wait time and split drops', result: 'The prices' },
    'PUT /accessorial-prices': { summary: 'Set the prices of wait time and split drops', result: 'The prices' },
    'PUT /organisation/tax-rate': { summary: "Set the organisation's tax rate from a week", result: 'The tax rate' },
    'PUT /users/:id/tax-settings': { summary: "Set a driver's tax registration from a week", result: 'The settings' },
  },
  'Bulk changes': {
    'POST /imports/:kind': {
      summary: 'Import a CSV or XLSX file, or preview the import',
      result: 'The counts, a preview and the errors',
      hasRawBody: true,
    },
    'GET /exports/:kind': describeDownload('Export a list in the format that the import takes', 'text/csv'),
    'POST /rates/bulk-change/preview': { summary: 'Preview a change to many driver rates', result: BULK_PREVIEW },
    'POST /rates/bulk-change': { summary: 'Change many driver rates', result: 'The number changed' },
    'POST /customer-prices/bulk-change/preview': { summary: 'Preview a change to many prices', result: BULK_PREVIEW },
    'POST /customer-prices/bulk-change': { summary: 'Change many customer prices', result: 'The number changed' },
  },
  Loads: {
    'GET /loads': { summary: 'Search loads', result: 'A page of loads, newest first' },
    'POST /loads': { summary: 'Enter a load for a driver', result: 'The load' },
    'GET /loads/duplicate-bol': { summary: 'Check whether a BOL number is in use', result: 'The answer' },
    'GET /loads/:id': { summary: 'Get a load', result: 'The load' },
    'GET /loads/:id/duplicates': { summary: 'List the loads with the same BOL number', result: 'The loads' },
    'GET /loads/:id/history': { summary: "List a load's audit entries", result: 'The entries, oldest first' },
    'POST /loads/:id/approve': { summary: 'Approve a load', result: 'The load, with `payAmount` and `payWeekStart`' },
    'POST /loads/:id/reject': { summary: 'Reject a load', result: 'The load' },
    'POST /loads/:id/reopen': { summary: 'Return a decided load to review', result: 'The load' },
    'POST /loads/approve': { summary: 'Approve several loads', result: 'A result for each load' },
    'GET /audit-entries': { summary: "List the organisation's audit log", result: 'A page of entries, newest first' },
  },
  Payroll: {
    'GET /payroll': { summary: "Get a week's totals", result: 'The totals of each driver and of the fleet' },
    'GET /payroll/drivers/:id': { summary: "Get one driver's week", result: 'The totals and lines' },
    'GET /payroll/yearly-totals': { summary: "Get a year's paid totals", result: 'The totals, and the unpaid weeks' },
    'POST /pay-adjustments': { summary: 'Add a pay adjustment', result: "The adjustment's first week" },
    'PUT /pay-adjustments/:id': { summary: 'Edit a pay adjustment', result: "The adjustment's first changed week" },
    'DELETE /pay-adjustments/:id': { summary: 'Delete a pay adjustment', result: 'The number of weeks deleted' },
    'POST /payroll/weeks/:weekStart/close': { summary: 'Close a week', result: 'The statements' },
    'POST /payroll/weeks/:weekStart/reopen': {
      summary: 'Reopen the last closed week',
      result: 'The numbers of the voided statements',
    },
    'POST /payroll/weeks/:weekStart/mark-paid': { summary: "Set a week's payment date", result: 'The statements' },
    'GET /payroll/export': describeDownload('Export a week', 'application/pdf', 'text/csv'),
    'GET /payroll/export/range': describeDownload('Export a range of dates', 'text/csv'),
    'GET /payroll/export/yearly-totals': describeDownload("Export a year's paid totals", 'text/csv'),
  },
  Insights: {
    'GET /insights': { summary: "Get a period's income and costs", result: 'The totals and their breakdowns' },
    'GET /insights/export': describeDownload("Export a period's income and costs", 'text/csv'),
    'GET /insights/dashboard': { summary: "Get the Dashboard's income figures", result: 'The figures' },
    'GET /insights/totals': { summary: 'Total the loads that match a filter', result: 'The totals' },
    'GET /insights/loads': { summary: 'List the loads behind a figure', result: 'A page of loads, newest first' },
    'GET /insights/loads/export': describeDownload('Export the loads behind a figure', 'text/csv'),
    'POST /expenses': { summary: 'Record an expense', result: 'The expense' },
    'PUT /expenses/:id': { summary: 'Edit an expense', result: 'The expense' },
    'DELETE /expenses/:id': { summary: 'Delete an expense' },
  },
  Documents: {
    'POST /document-requests': { summary: 'Remind drivers of their documents', result: 'The number of reminders' },
    'GET /documents/export': describeDownload('Export documents for an audit', 'application/zip'),
  },
  Alerts: {
    'POST /alerts': { summary: 'Publish an alert', result: 'The alert' },
    'PUT /alerts/:id': { summary: 'Edit an alert', result: 'The alert' },
    'POST /alerts/:id/end': { summary: 'End an alert', result: 'The alert' },
    'PUT /push-token': { summary: "Register the session's push token" },
    'PATCH /push-settings': { summary: 'Turn a push type on or off', result: 'The push settings' },
  },
  Schedule: {
    'POST /shifts': { summary: 'Create a shift', result: 'The shift' },
    'POST /shifts/batch': { summary: 'Create, edit and delete shifts, all or none' },
    'PUT /shift-templates': { summary: 'Replace the shift templates', result: 'The templates' },
    'POST /schedule/email': { summary: "E-mail a week's schedule", result: 'A result for each driver' },
    'POST /schedule-requests/:id/approve': { summary: 'Approve a schedule request', result: 'The request' },
    'POST /schedule-requests/:id/deny': { summary: 'Deny a schedule request', result: 'The request' },
    'POST /schedule-requests/:id/answer': { summary: "Accept or decline a colleague's swap", result: 'The request' },
  },
  Repairs: {
    'POST /repair-requests': { summary: 'Create a repair request', result: 'The request' },
    'PUT /repair-requests/:id': { summary: 'Edit a repair request', result: 'The request' },
    'POST /repair-requests/:id/status': { summary: "Set a repair request's status", result: 'The request' },
    'DELETE /repair-requests/:id': { summary: 'Delete a repair request' },
  },
};
