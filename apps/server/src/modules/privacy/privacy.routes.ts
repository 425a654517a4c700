import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/app-type.ts';

export function registerPrivacyRoutes(_app: App, _dependencies: Dependencies): void {}
