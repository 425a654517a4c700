import type { RemoteConfig } from '@fuel-fleet/domain/http';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/app-type.ts';

export function registerStatusRoutes(app: App, { settings }: Dependencies): void {
  app.get('/health', { config: { access: 'public' } }, () => ({ status: 'ok' }));

  app.get('/config', { config: { access: 'public' } }, (): RemoteConfig => ({
    mechanics_enabled: settings.mechanicsEnabled,
  }));
}
