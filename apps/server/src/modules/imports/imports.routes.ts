import { importKindSchema, importMappingSchema, MAX_IMPORT_BYTES } from '@fuel-fleet/domain/imports';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { BROKERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { getRawBody, registerRawBodyRoutes } from '../../http/raw-body.ts';
import { sendDownload } from '../../http/send-download.ts';
import { exportList, importFile } from './imports.service.ts';

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'INVALID' });
    return z.NEVER;
  }
});

const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  mapping: jsonTextSchema.pipe(importMappingSchema).prefault('{}'),
});

export function registerImportRoutes(app: App, dependencies: Dependencies): void {
  const config = { access: BROKERS };
  const params = z.object({ kind: importKindSchema });

  registerRawBodyRoutes(app, (rawBodyApp) => {
    rawBodyApp.post(
      '/imports/:kind',
      { config, bodyLimit: MAX_IMPORT_BYTES, schema: { params, querystring: importQuerySchema } },
      (request) =>
        importFile(dependencies, request.caller, { ...request.params, ...request.query, bytes: getRawBody(request) }),
    );
  });

  app.get('/exports/:kind', { config, schema: { params } }, async (request, reply) =>
    sendDownload(reply, await exportList(dependencies, request.caller, request.params.kind)),
  );
}
