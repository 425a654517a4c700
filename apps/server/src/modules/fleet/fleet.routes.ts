import {
  companyInputSchema,
  stationInputSchema,
  terminalInputSchema,
  truckInputSchema,
  zoneInputSchema,
} from '@fuel-fleet/domain/fleet';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { createFleetRecord } from './fleet.service.ts';

const FLEET_RESOURCES = [
  { type: 'zone', path: '/zones', inputSchema: zoneInputSchema },
  { type: 'company', path: '/companies', inputSchema: companyInputSchema },
  { type: 'truck', path: '/trucks', inputSchema: truckInputSchema },
  { type: 'terminal', path: '/terminals', inputSchema: terminalInputSchema },
  { type: 'station', path: '/stations', inputSchema: stationInputSchema },
] as const;

export function registerFleetRoutes(app: App, dependencies: Dependencies): void {
  for (const { type, path, inputSchema } of FLEET_RESOURCES) {
    app.post(path, { config: { access: BROKERS }, schema: { body: inputSchema } }, (request) =>
      createFleetRecord(dependencies, request.caller, type, request.body),
    );
  }
}
