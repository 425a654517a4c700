// By default a route needs a signed-in broker, and a write also needs a trial or an active subscription.
// These lists hold every exception. Adding to one is a decision about access: review it as such.

export const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /auth/link',
  'GET /billing',
  // The socket's first message authenticates it.
  'GET /chat',
  'GET /config',
  'GET /delete-account',
  'GET /health',
  'GET /invite/:code',
  'GET /last-restore',
  'GET /privacy',
  'GET /ready',
  'POST /auth/link/password-reset',
  'POST /auth/link/sign-in',
  'POST /auth/magic-link',
  'POST /auth/password-reset',
  'POST /auth/refresh',
  'POST /auth/sign-in',
  'POST /auth/sign-up',
  'POST /billing',
  'POST /delete-account',
  'POST /delete-account/code',
  'POST /delete-account/confirm',
];

/** Authenticated by the token in their address instead of a bearer token. */
export const BILLING_LINK_ROUTES = [
  'GET /billing/cancel',
  'GET /billing/invoice',
  'GET /billing/overview',
  'GET /billing/plan',
  'POST /billing/cancel',
  'POST /billing/plan',
  'POST /billing/resume',
];

/** Open to drivers and mechanics. */
export const MEMBER_ROUTES = [
  'DELETE /account',
  'DELETE /auth/sessions',
  'DELETE /auth/sessions/:id',
  'GET /account',
  'GET /account/export',
  'GET /auth/sessions',
  'GET /files/:id',
  'GET /sync/changes',
  'PATCH /account',
  'PATCH /push-settings',
  'POST /account/consent',
  'POST /auth/password',
  'POST /sync/push',
  'PUT /files/:id',
  'PUT /push-token',
];

/** Open to drivers, but not to mechanics. */
export const DRIVER_ROUTES = [
  'GET /loads/:id',
  'GET /loads/:id/history',
  'GET /loads/duplicate-bol',
  'GET /payroll',
  'GET /payroll/drivers/:id',
  'GET /payroll/export',
  'GET /payroll/export/range',
  'POST /schedule-requests/:id/answer',
];

/** The writes that still work while the organisation is read-only. */
export const READ_ONLY_WRITE_ROUTES = [
  'DELETE /account',
  'DELETE /auth/sessions',
  'DELETE /auth/sessions/:id',
  'DELETE /organisation',
  'POST /account/consent',
  'POST /auth/password',
  'POST /billing/links',
  'POST /users/:id/deactivate',
  'PUT /push-token',
];
