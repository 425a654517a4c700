import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/app-type.ts';
import { fetchLastRestore } from './restore.service.ts';

export function registerRestoreRoutes(app: App, dependencies: Dependencies): void {
  // Public, because a restore ends the session of every phone that asks.
  app.get('/last-restore', { config: { access: 'public' } }, () => fetchLastRestore(dependencies));
}
