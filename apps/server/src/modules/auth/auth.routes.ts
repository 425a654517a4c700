import {
  linkPasswordResetSchema,
  linkSignInSchema,
  magicLinkRequestSchema,
  passwordResetSchema,
  refreshTokenBodySchema,
  signInSchema,
  signUpSchema,
} from '@fuel-fleet/domain/auth';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { signUp } from './auth.service.ts';
import { registerLandingPageRoutes } from './landing-pages.routes.ts';
import { sendMagicLink } from './magic-links.service.ts';
import { countAttempt, limitFailures } from './rate-limits.service.ts';
import { registerSecurityRoutes } from './security.routes.ts';
import { endSession, refreshSession } from './sessions.service.ts';
import { resetPassword, signIn, signInWithLinkToken } from './sign-in.service.ts';

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: 'public' } as const;

  app.post('/auth/sign-up', { config, schema: { body: signUpSchema } }, async ({ body, ip }) => {
    if (body.inviteCode === undefined) {
      await countAttempt(dependencies, { fleetSignUpsByIp: { ipAddress: ip } });
    }
    return limitFailures(dependencies, { signUpFailuresByIp: { ipAddress: ip } }, () => signUp(dependencies, body));
  });

  app.post('/auth/sign-in', { config, schema: { body: signInSchema } }, ({ body, ip }) =>
    limitFailures(dependencies, { signInFailuresByIp: { ipAddress: ip } }, () => signIn(dependencies, body, ip)),
  );

  app.post('/auth/magic-link', { config, schema: { body: magicLinkRequestSchema } }, async (request, reply) => {
    await sendMagicLink(dependencies, request.body, request.ip, request.language);
    return reply.status(204).send();
  });

  app.post('/auth/password-reset', { config, schema: { body: passwordResetSchema } }, ({ body, ip }) =>
    limitFailures(dependencies, { signInFailuresByIp: { ipAddress: ip } }, () => resetPassword(dependencies, body)),
  );

  app.post('/auth/link/sign-in', { config, schema: { body: linkSignInSchema } }, ({ body }) =>
    signInWithLinkToken(dependencies, body),
  );

  app.post('/auth/link/password-reset', { config, schema: { body: linkPasswordResetSchema } }, ({ body }) =>
    resetPassword(dependencies, body),
  );

  app.post('/auth/refresh', { config, schema: { body: refreshTokenBodySchema } }, ({ body }) =>
    refreshSession(dependencies, body.refreshToken),
  );

  app.post('/auth/sign-out', { config: { access: { ...MEMBERS, allowsReadOnly: true } } }, async (request, reply) => {
    await endSession(dependencies, request.caller);
    return reply.status(204).send();
  });

  registerSecurityRoutes(app, dependencies);
  registerLandingPageRoutes(app, dependencies);
}
