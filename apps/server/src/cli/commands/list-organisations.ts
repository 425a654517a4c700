import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { listCustomers } from '../../modules/billing/subscriptions.repository.ts';
import { formatTable } from '../format-table.ts';
import type { OperatorCommand } from '../operator-command.ts';

export const LIST_ORGANISATIONS_COMMAND: OperatorCommand = {
  name: 'list-organisations',
  usage: '',
  description: 'Lists every organisation with its status and plan.',
  async runCommand({ database }) {
    const customers = await database.runSystemQuery(listCustomers);
    const rows = customers.map(({ id, name, subscriptionStatus, plan, trialEndsAt, timeZone }) => [
      id,
      subscriptionStatus,
      plan?.id ?? '-',
      getLocalDate(trialEndsAt, timeZone),
      name,
    ]);
    return formatTable(['ORG ID', 'STATUS', 'PLAN', 'TRIAL END', 'NAME'], rows);
  },
};
