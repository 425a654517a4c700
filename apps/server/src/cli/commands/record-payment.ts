import { createTextSchema, moneySchema } from '@fuel-fleet/domain/fields';
import { z } from 'zod';
import { refreshSubscriptionStatus } from '../../modules/billing/billing-cycle.service.ts';
import { lockInvoiceAndOrganisation, updateInvoice } from '../../modules/billing/invoices.repository.ts';
import { OperatorError, parseArguments, type OperatorCommand } from '../operator-command.ts';

const argumentsSchema = z.object({
  invoiceNumber: z.coerce.number().pipe(z.int32()),
  amount: moneySchema,
  reference: createTextSchema(200).optional(),
});

export const RECORD_PAYMENT_COMMAND: OperatorCommand = {
  name: 'record-payment',
  usage: '<invoiceNumber> <amount> [reference]',
  description: 'Marks an invoice as paid. The amount, such as 168.37, must equal its total.',
  async runCommand({ database, clock }, commandArguments) {
    const { invoiceNumber, amount, reference } = parseArguments(argumentsSchema, commandArguments);
    const now = clock.getNow();
    return database.runSystemTransaction(async (systemScope) => {
      const invoice = await lockInvoiceAndOrganisation(systemScope, invoiceNumber);
      if (invoice === undefined) {
        throw new OperatorError(`No invoice has invoiceNumber=${invoiceNumber}`);
      }
      if (invoice.paidAt !== null) {
        throw new OperatorError(`invoiceNumber=${invoiceNumber} already has paidAt=${invoice.paidAt}`);
      }
      if (amount !== invoice.total) {
        throw new OperatorError(
          `amount=${amount} differs from total=${invoice.total} of invoiceNumber=${invoiceNumber}`,
        );
      }

      await updateInvoice(systemScope, invoiceNumber, { paidAt: now, paymentReference: reference });
      if (invoice.customerId === null) {
        return `Invoice ${invoiceNumber} is paid. Its organisation has been deleted.`;
      }
      const scope = { ...systemScope, orgId: invoice.customerId };
      const { organisation } = await refreshSubscriptionStatus(scope, now);
      return `Invoice ${invoiceNumber} is paid. Organisation ${organisation.id} is ${organisation.subscriptionStatus}.`;
    });
  },
};
