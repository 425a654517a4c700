import type { Readable } from 'node:stream';
import { normalizeSearchText } from '@fuel-fleet/domain/text-search';
import type { FastifyReply } from 'fastify';

const CONTENT_TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8', zip: 'application/zip' };

export interface Download {
  /** The file's name without its extension. It may hold user text. */
  name: string;
  extension: keyof typeof CONTENT_TYPES;
  content: Buffer | Readable;
}

/** Sends a generated file as an attachment, under a name that is reduced to ASCII letters, digits and hyphens. */
export function sendDownload(reply: FastifyReply, { name, extension, content }: Download): FastifyReply {
  const fileName = `${normalizeSearchText(name).replace(/[^a-z0-9]+/g, '-')}.${extension}`;
  return reply
    .type(CONTENT_TYPES[extension])
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}
