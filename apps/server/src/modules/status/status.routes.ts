import type { RemoteConfig } from '@fuel-fleet/domain/http';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/app-type.ts';
import { HttpError } from '../../http/errors.ts';
import { checkDatabase } from './status.service.ts';

export function registerStatusRoutes(app: App, dependencies: Dependencies): void {
  const { settings } = dependencies;

  app.get('/health', { config: { access: 'public' } }, () => ({ status: 'ok' }));

  app.get('/ready', { config: { access: 'public' } }, async (request) => {
    await checkDatabase(dependencies).catch((error: unknown) => {
      request.log.warn({ err: error }, 'Readiness check failed');
      throw new HttpError(503, 'INTERNAL_ERROR', 'The database is unavailable');
    });
    return { status: 'ok' };
  });

  app.get('/config', { config: { access: 'public' } }, (): RemoteConfig => ({
    mechanics_enabled: settings.mechanicsEnabled,
    purchase_link_hidden_on: settings.billing.purchaseLinkHiddenOn,
    minimum_app_version: settings.minimumAppVersion,
    app_store_url: settings.appStoreUrl,
  }));
}
