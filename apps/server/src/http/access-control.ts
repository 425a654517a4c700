import { isSubscriptionReadOnly } from '@fuel-fleet/domain/organisation';
import type { Dependencies } from '../dependencies.ts';
import { authenticateAccessToken } from '../modules/auth/sessions.service.ts';
import type { AccessRule } from './access-rules.ts';
import type { App } from './app-type.ts';
import type { Caller } from './caller.ts';
import { ForbiddenError, HttpError } from './errors.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    /** Set on every route whose access rule is not 'public'. */
    caller: Caller;
  }
}

const READ_METHODS = new Set(['GET', 'HEAD']);

/** Enforces each route's `config.access` before its body is read. A route without a rule fails at start-up. */
export function registerAccessControl(app: App, dependencies: Dependencies): void {
  app.decorateRequest('caller');

  app.addHook('onRoute', (route) => {
    if (route.config?.access === undefined) {
      throw new Error(`Route ${String(route.method)} ${route.url} has no config.access`);
    }
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    // Only the not-found handler has no rule.
    if (access === undefined || access === 'public') {
      return;
    }
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const { caller, subscription } = await authenticateAccessToken(dependencies, accessToken);
    if (!access.roles.includes(caller.role)) {
      throw new ForbiddenError(`role=${caller.role} may not call ${request.method} ${request.routeOptions.url}`);
    }
    const requiresSubscription = !READ_METHODS.has(request.method) && access.allowsReadOnly !== true;
    if (requiresSubscription && isSubscriptionReadOnly(subscription, dependencies.clock.getNow())) {
      throw new HttpError(402, 'SUBSCRIPTION_REQUIRED', `orgId=${caller.orgId} is read-only`);
    }
    request.caller = caller;
  });
}
