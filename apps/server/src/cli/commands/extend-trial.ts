import { isSubscribed } from '@fuel-fleet/domain/billing';
import { addMilliseconds, DAY_MS } from '@fuel-fleet/domain/calendar';
import { z } from 'zod';
import { refreshSubscriptionStatus } from '../../modules/billing/billing-cycle.service.ts';
import { deleteSubscription, updateOrganisationStatus } from '../../modules/billing/subscriptions.repository.ts';
import { listOrganisationIds } from '../../modules/organisations/organisations.repository.ts';
import { OperatorError, parseArguments, type OperatorCommand } from '../operator-command.ts';

const argumentsSchema = z.object({ orgId: z.guid().toLowerCase(), dayCount: z.coerce.number().int().min(1).max(365) });

export const EXTEND_TRIAL_COMMAND: OperatorCommand = {
  name: 'extend-trial',
  usage: '<orgId> <dayCount>',
  description: 'Adds days to a trial. One that has ended starts again from now.',
  async runCommand({ database, clock }, commandArguments) {
    const { orgId, dayCount } = parseArguments(argumentsSchema, commandArguments);
    if (!(await database.runSystemQuery(listOrganisationIds)).includes(orgId)) {
      throw new OperatorError(`No organisation has orgId=${orgId}`);
    }
    return database.runTenantTransaction(orgId, async (scope) => {
      const { organisation, invoices, now } = await refreshSubscriptionStatus(scope, clock.getNow());
      if (isSubscribed(organisation.subscriptionStatus)) {
        throw new OperatorError(
          `orgId=${orgId} has subscriptionStatus=${organisation.subscriptionStatus}, not a trial`,
        );
      }
      const unpaidInvoice = invoices.find((invoice) => invoice.paidAt === null);
      if (unpaidInvoice !== undefined) {
        throw new OperatorError(`orgId=${orgId} has not paid invoiceNumber=${unpaidInvoice.number}`);
      }

      const startsAt = organisation.trialEndsAt > now ? organisation.trialEndsAt : now;
      const trialEndsAt = addMilliseconds(startsAt, dayCount * DAY_MS);
      // The billing job would set an organisation with an ended subscription back to 'canceled'.
      await deleteSubscription(scope);
      await updateOrganisationStatus(scope, { subscriptionStatus: 'trial', trialEndsAt });
      return `The trial of organisation ${orgId} ends at ${trialEndsAt}.`;
    });
  },
};
