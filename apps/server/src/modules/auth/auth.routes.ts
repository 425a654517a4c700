import { refreshTokenBodySchema, signInSchema, signUpSchema } from '@fuel-fleet/domain/auth';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { signIn, signUp } from './auth.service.ts';
import { endSession, refreshSession } from './sessions.service.ts';

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  app.post('/auth/sign-up', { config: { access: 'public' }, schema: { body: signUpSchema } }, (request) =>
    signUp(dependencies, request.body),
  );

  app.post('/auth/sign-in', { config: { access: 'public' }, schema: { body: signInSchema } }, (request) =>
    signIn(dependencies, request.body),
  );

  app.post('/auth/refresh', { config: { access: 'public' }, schema: { body: refreshTokenBodySchema } }, (request) =>
    refreshSession(dependencies, request.body.refreshToken),
  );

  app.post('/auth/sign-out', { config: { access: { ...MEMBERS, allowsReadOnly: true } } }, async (request, reply) => {
    await endSession(dependencies, request.caller);
    return reply.status(204).send();
  });
}
