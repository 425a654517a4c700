import { APPLICATION_ID } from '@fuel-fleet/domain/app-version';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/app-type.ts';

/** AndroidManifest.xml lists the same paths. */
const APP_LINK_PATHS = ['/auth/link', '/invite/*'];

/** Serves the files by which iOS and Android verify that the app may open this host's links. */
export function registerAppLinkRoutes(app: App, { settings }: Dependencies): void {
  const { appleTeamId, androidCertificateFingerprints } = settings;

  if (appleTeamId !== undefined) {
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    app.get('/.well-known/apple-app-site-association', { config: { access: 'public' } }, () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${APPLICATION_ID}`], components }] },
    }));
  }

  if (androidCertificateFingerprints !== undefined) {
    const target = {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: androidCertificateFingerprints,
    };
    app.get('/.well-known/assetlinks.json', { config: { access: 'public' } }, () => [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ]);
  }
}
