import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { scheduleEmailSchema } from '@fuel-fleet/domain/schedule';
import {
  requestApprovalSchema,
  requestDecisionSchema,
  swapAnswerInputSchema,
} from '@fuel-fleet/domain/schedule-requests';
import { newShiftSchema, shiftBatchSchema, shiftTemplatesSchema } from '@fuel-fleet/domain/shifts';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS, DRIVERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { answerSwap, approveRequest, denyRequest } from './requests.service.ts';
import { emailSchedule } from './schedule-email.service.ts';
import { createShift, replaceShiftTemplates, saveShiftEdits } from './shifts.service.ts';

export function registerScheduleRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };

  app.post('/shifts', { config, schema: { body: newShiftSchema } }, (request) =>
    createShift(dependencies, request.caller, request.body),
  );

  app.post('/shifts/batch', { config, schema: { body: shiftBatchSchema } }, async (request, reply) => {
    await saveShiftEdits(dependencies, request.caller, request.body.edits);
    return reply.status(204).send();
  });

  app.put('/shift-templates', { config, schema: { body: shiftTemplatesSchema } }, (request) =>
    replaceShiftTemplates(dependencies, request.caller, request.body.templates),
  );

  app.post('/schedule/email', { config, schema: { body: scheduleEmailSchema } }, (request) =>
    emailSchedule(dependencies, request.caller, request.body),
  );

  app.post(
    '/schedule-requests/:id/approve',
    { config, schema: { params: idParamsSchema, body: requestApprovalSchema.nullish() } },
    (request) => approveRequest(dependencies, request.caller, request.params.id, request.body ?? {}),
  );

  app.post(
    '/schedule-requests/:id/deny',
    { config, schema: { params: idParamsSchema, body: requestDecisionSchema.nullish() } },
    (request) => denyRequest(dependencies, request.caller, request.params.id, request.body ?? {}),
  );

  app.post(
    '/schedule-requests/:id/answer',
    { config: { access: DRIVERS }, schema: { params: idParamsSchema, body: swapAnswerInputSchema } },
    (request) => answerSwap(dependencies, request.caller, request.params.id, request.body),
  );
}
