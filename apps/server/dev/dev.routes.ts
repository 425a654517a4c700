import { addMilliseconds, DAY_MS } from '@fuel-fleet/domain/calendar';
import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { z } from 'zod';
import type { Dependencies } from '../src/dependencies.ts';
import type { App } from '../src/http/app-type.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import type { FakeMailer } from './fakes/fake-mailer.ts';
import type { FakePushService } from './fakes/fake-push-service.ts';

export interface Fakes {
  mailer: FakeMailer;
  pushService: FakePushService;
}

const subscriptionSchema = z.object({
  subscriptionStatus: z.enum(['trial', 'active', 'past_due', 'canceled']),
  trialDaysLeft: z.number().default(0),
});

/** Lets the preview and the app's tests inspect and control the fakes. */
export function registerDevRoutes(app: App, dependencies: Dependencies, fakes: Fakes): void {
  const config = { access: 'public' } as const;

  app.get('/dev/emails', { config }, () => fakes.mailer.sentEmails);

  app.get('/dev/pushes', { config }, () => fakes.pushService.sentPushes);

  // Runs are serialized, so that none answers while a concurrent run is still executing the caller's job.
  let lastJobRun = Promise.resolve();
  app.post('/dev/jobs/run', { config }, async () => {
    lastJobRun = lastJobRun.catch(() => undefined).then(() => runQueuedJobs(dependencies));
    await lastJobRun;
    return {};
  });

  app.put(
    '/dev/organisations/:id/subscription',
    { config, schema: { params: idParamsSchema, body: subscriptionSchema } },
    async ({ params, body }) => {
      const trialEndsAt = addMilliseconds(dependencies.clock.getNow(), body.trialDaysLeft * DAY_MS);
      await dependencies.database.runTenantTransaction(params.id, ({ transaction }) =>
        transaction
          .updateTable('organisations')
          .set({ subscriptionStatus: body.subscriptionStatus, trialEndsAt })
          .where('id', '=', params.id)
          .execute(),
      );
      return {};
    },
  );
}
