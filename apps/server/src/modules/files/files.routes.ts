import { idParamsSchema } from '@fuel-fleet/domain/fields';
import { fileVariantSchema, MAX_FILE_BYTES } from '@fuel-fleet/domain/files';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { MEMBERS } from '../../http/access-rules.ts';
import type { App } from '../../http/app-type.ts';
import { getRawBody, registerRawBodyRoutes } from '../../http/raw-body.ts';
import { downloadFile, uploadFile } from './files.service.ts';

const downloadQuerySchema = z.object({ variant: fileVariantSchema.default('original') });

export function registerFileRoutes(app: App, dependencies: Dependencies): void {
  registerRawBodyRoutes(app, (rawBodyApp) => {
    rawBodyApp.put(
      '/files/:id',
      { config: { access: MEMBERS }, bodyLimit: MAX_FILE_BYTES, schema: { params: idParamsSchema } },
      (request) => uploadFile(dependencies, request.caller, request.params.id, getRawBody(request)),
    );
  });

  app.get(
    '/files/:id',
    { config: { access: MEMBERS }, schema: { params: idParamsSchema, querystring: downloadQuerySchema } },
    async (request, reply) => {
      const file = await downloadFile(dependencies, request.caller, request.params.id, request.query.variant);
      return reply.type(file.contentType).send(file.content);
    },
  );
}
