import { idSchema } from '@fuel-fleet/domain/fields';
import { languageSchema } from '@fuel-fleet/domain/language';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import type { JobDefinition } from '../../jobs/job-definition.ts';
import { advanceBillingCycle } from './billing-cycle.service.ts';
import {
  BILL_ORGANISATION_JOB,
  SCHEDULE_BILLING_JOB,
  SEND_BILLING_LINK_JOB,
  SEND_OVERDUE_NOTICE_JOB,
} from './billing-job-names.ts';
import { sendBillingLink, sendOverdueNotice, sendUnsentInvoices } from './billing-mail.service.ts';
import { findSubscription, listSubscriberIds } from './subscriptions.repository.ts';

const organisationPayloadSchema = z.object({ orgId: idSchema });
const linkPayloadSchema = z.object({ orgId: idSchema, userId: idSchema, language: languageSchema });

export async function billOrganisation(dependencies: Dependencies, orgId: string): Promise<void> {
  const { database, clock, settings } = dependencies;
  const recipient = await database.runTenantTransaction(orgId, async (scope) => {
    // The organisation can have been deleted since the job was enqueued.
    const subscription = await findSubscription(scope);
    if (subscription !== undefined) {
      await advanceBillingCycle(scope, settings.billing, clock.getNow());
    }
    return subscription?.billingAddress.email;
  });
  if (recipient !== undefined) {
    await sendUnsentInvoices(dependencies, orgId, recipient);
  }
}

export const BILLING_JOBS: JobDefinition[] = [
  {
    name: SCHEDULE_BILLING_JOB,
    cronPattern: '5 * * * *',
    runJob: ({ database }) =>
      database.runSystemTransaction(async (scope) => {
        for (const orgId of await listSubscriberIds(scope)) {
          await enqueueJob(scope, BILL_ORGANISATION_JOB, { orgId });
        }
      }),
  },
  {
    name: BILL_ORGANISATION_JOB,
    runJob: (dependencies, payload) => billOrganisation(dependencies, organisationPayloadSchema.parse(payload).orgId),
  },
  {
    name: SEND_OVERDUE_NOTICE_JOB,
    runJob: (dependencies, payload) => sendOverdueNotice(dependencies, organisationPayloadSchema.parse(payload).orgId),
  },
  {
    name: SEND_BILLING_LINK_JOB,
    runJob(dependencies, payload) {
      const { language, ...owner } = linkPayloadSchema.parse(payload);
      return sendBillingLink(dependencies, owner, language);
    },
  },
];
