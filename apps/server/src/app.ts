import { randomUUID } from 'node:crypto';
import zlib from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import Fastify, { type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies.ts';
import { registerAccessControl } from './http/access-control.ts';
import type { App } from './http/app-type.ts';
import { registerConnectionDraining } from './http/connection-draining.ts';
import { registerErrorHandlers } from './http/error-handlers.ts';
import { HttpError } from './http/errors.ts';
import { registerRequestLanguage } from './http/request-language.ts';
import { registerIpRequestLimit, registerUserRequestLimit } from './http/request-limits.ts';
import { setStandardHeaders } from './http/response-headers.ts';
import { registerAppLinkRoutes } from './modules/app-links/app-links.routes.ts';
import { registerApprovalRoutes } from './modules/approvals/approvals.routes.ts';
import { registerAuthRoutes } from './modules/auth/auth.routes.ts';
import { registerFileRoutes } from './modules/files/files.routes.ts';
import { registerFleetRoutes } from './modules/fleet/fleet.routes.ts';
import { registerInviteRoutes } from './modules/invites/invites.routes.ts';
import { registerLoadRoutes } from './modules/loads/loads.routes.ts';
import { registerPayrollRoutes } from './modules/payroll/payroll.routes.ts';
import { registerRateRoutes } from './modules/rates/rates.routes.ts';
import { registerRestoreRoutes } from './modules/restore/restore.routes.ts';
import { registerSocketRoutes } from './modules/sockets/sockets.routes.ts';
import { registerStatusRoutes } from './modules/status/status.routes.ts';
import { registerSyncRoutes } from './modules/sync/sync.routes.ts';
import { registerDocumentRoutes } from './modules/documents/documents.routes.ts';
import { registerAlertRoutes } from './modules/alerts/alerts.routes.ts';
import { registerScheduleRoutes } from './modules/schedule/schedule.routes.ts';
import { registerRepairRoutes } from './modules/repairs/repairs.routes.ts';
import { registerPushRoutes } from './modules/push/push.routes.ts';
import { registerUserRoutes } from './modules/users/users.routes.ts';
import { registerTaxRoutes } from './modules/tax/tax.routes.ts';
import { registerAccountRoutes } from './modules/account/account.routes.ts';
import { registerAuditRoutes } from './modules/audit/audit.routes.ts';
import { registerOrganisationRoutes } from './modules/organisations/organisations.routes.ts';
import { registerInsightRoutes } from './modules/insights/insights.routes.ts';
import { registerImportRoutes } from './modules/imports/imports.routes.ts';
import { registerBulkRateChangeRoutes } from './modules/bulk-rate-changes/bulk-rate-changes.routes.ts';
import { registerBillingRoutes } from './modules/billing/billing.routes.ts';
import { registerPrivacyRoutes } from './modules/privacy/privacy.routes.ts';
import { registerExpenseRoutes } from './modules/expenses/expenses.routes.ts';

const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 32 * 1024;
/** On sync pages, quality 1 sends up to 9% more bytes, and quality 4 takes 60% more time to save 4%. */
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 2 } };
/** The time to receive a request. It exceeds the app's upload timeout of 5 minutes. */
const REQUEST_TIMEOUT_MS = 6 * MINUTE_MS;

export interface HttpOptions {
  /** The addresses and CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
  userRequestsPerMinute?: number;
  ipRequestsPerMinute?: number;
}

/** Logs the route pattern in place of the URL, which can hold a link token, an invite code or search text. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Returns the app with its plugins and hooks, but no routes. */
export async function buildBaseApp(dependencies: Dependencies, options: HttpOptions = {}): Promise<App> {
  const app = Fastify({
    loggerInstance: dependencies.logger.child({}, { serializers: { req: serializeRequest } }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies ?? false,
    // Fastify's own answers in these two cases bypass the hooks, so they lack the headers and body that the app needs.
    return503OnClosing: false,
    frameworkErrors(error, _request, reply) {
      const httpError = new HttpError(400, 'BAD_REQUEST', `The path is malformed (${error.code})`);
      setStandardHeaders(reply, dependencies.clock).status(httpError.statusCode).send(httpError.toResponse());
    },
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);

  await app.register(helmet);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: BROTLI_OPTIONS,
    globalDecompression: false,
  });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  app.addHook('onRequest', (_request, reply, done) => {
    setStandardHeaders(reply, dependencies.clock);
    done();
  });
  registerRequestLanguage(app);
  registerErrorHandlers(app);
  registerConnectionDraining(app);
  await registerIpRequestLimit(app, options.ipRequestsPerMinute);
  registerAccessControl(app, dependencies);
  registerUserRequestLimit(app, options.userRequestsPerMinute);
  return app;
}

export function registerRoutes(app: App, dependencies: Dependencies): void {
  registerAppLinkRoutes(app, dependencies);
  registerApprovalRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerFileRoutes(app, dependencies);
  registerFleetRoutes(app, dependencies);
  registerInviteRoutes(app, dependencies);
  registerLoadRoutes(app, dependencies);
  registerPayrollRoutes(app, dependencies);
  registerRateRoutes(app, dependencies);
  registerRestoreRoutes(app, dependencies);
  registerSocketRoutes(app, dependencies);
  registerStatusRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  registerDocumentRoutes(app, dependencies);
  registerAlertRoutes(app, dependencies);
  registerScheduleRoutes(app, dependencies);
  registerRepairRoutes(app, dependencies);
  registerPushRoutes(app, dependencies);
  registerUserRoutes(app, dependencies);
  registerTaxRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerAuditRoutes(app, dependencies);
  registerOrganisationRoutes(app, dependencies);
  registerInsightRoutes(app, dependencies);
  registerImportRoutes(app, dependencies);
  registerBulkRateChangeRoutes(app, dependencies);
  registerBillingRoutes(app, dependencies);
  registerPrivacyRoutes(app, dependencies);
  registerExpenseRoutes(app, dependencies);
}

export async function buildApp(dependencies: Dependencies, options?: HttpOptions): Promise<App> {
  const app = await buildBaseApp(dependencies, options);
  registerRoutes(app, dependencies);
  return app;
}
