import { z } from 'zod';
import { listAllInvoices, type Invoice } from '../../modules/billing/invoices.repository.ts';
import { formatTable } from '../format-table.ts';
import { parseArguments, type OperatorCommand } from '../operator-command.ts';

const argumentsSchema = z.object({ filter: z.enum(['unpaid', 'all']).default('unpaid') });

const COLUMNS: Record<string, (invoice: Invoice) => string> = {
  NUMBER: (invoice) => String(invoice.number),
  ISSUED: (invoice) => invoice.issuedOn,
  DUE: (invoice) => invoice.dueOn,
  TOTAL: (invoice) => invoice.total,
  TAX: (invoice) => invoice.taxLines.map(({ kind, amount }) => `${kind}=${amount}`).join(','),
  EMAILED: (invoice) => (invoice.emailedAt === null ? 'no' : 'yes'),
  'PAID (UTC)': (invoice) => invoice.paidAt?.slice(0, 10) ?? '-',
  REFERENCE: (invoice) => invoice.paymentReference ?? '-',
  'ORG ID': (invoice) => invoice.customerId ?? 'deleted',
  CUSTOMER: ({ billingAddress }) => `${billingAddress.businessName} <${billingAddress.email}>`,
};

export const LIST_INVOICES_COMMAND: OperatorCommand = {
  name: 'list-invoices',
  usage: '[unpaid|all]',
  description: 'Lists invoices, including those of deleted organisations. The default is unpaid.',
  async runCommand({ database }, commandArguments) {
    const { filter } = parseArguments(argumentsSchema, commandArguments);
    const invoices = await database.runSystemQuery((scope) => listAllInvoices(scope, filter));
    const rows = invoices.map((invoice) => Object.values(COLUMNS).map((formatCell) => formatCell(invoice)));
    return formatTable(Object.keys(COLUMNS), rows);
  },
};
