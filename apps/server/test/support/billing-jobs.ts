import { fetchBillingStatus } from '../../../../test/support/test-billing.ts';
import { getOperatorCommand } from '../../src/cli/operator-commands.ts';
import { enqueueJob } from '../../src/jobs/enqueue-job.ts';
import { runQueuedJobs } from '../../src/jobs/worker.ts';
import { SCHEDULE_BILLING_JOB } from '../../src/modules/billing/billing-job-names.ts';

/** Runs one occurrence of the hourly billing job at `now`. */
export async function runBillingJobs({ clock, dependencies }, now) {
  clock.setNow(now);
  await dependencies.database.runSystemTransaction((scope) => enqueueJob(scope, SCHEDULE_BILLING_JOB, {}));
  await runQueuedJobs(dependencies);
}

export function runOperatorCommand(server, name, ...commandArguments) {
  return getOperatorCommand(name).runCommand(server.dependencies, commandArguments.map(String));
}

export async function getLatestInvoice(broker) {
  return (await fetchBillingStatus(broker)).recentInvoices[0];
}

export async function payLatestInvoice(broker) {
  const { number, total } = await getLatestInvoice(broker);
  return runOperatorCommand(broker.server, 'record-payment', number, total);
}

export function listReceivedEmails({ server, user }) {
  return server.mailer.sentEmails.filter((email) => email.to === user.email);
}
