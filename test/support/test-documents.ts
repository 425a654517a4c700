import { randomUUID } from 'node:crypto';
import { TEST_NOW } from './test-fleet.ts';

export const PDF_TEXT = '%PDF-1.7 specimen';

/** A document as `POST /sync/push` takes it: a medical that expires in 20 days, unless `fields` says otherwise. */
export function buildDocument(fields = {}) {
  return {
    type: 'compliance_doc',
    id: randomUUID(),
    updatedAt: TEST_NOW,
    documentType: 'medical',
    expiresOn: '2027-01-28',
    filePath: `files/${randomUUID()}`,
    ...fields,
  };
}

/** Uploads a file, pushes its document and returns the server's record. */
export async function addDocument(client, fields = {}, content = Buffer.from(PDF_TEXT)) {
  const document = buildDocument(fields);
  await client.fetchBody('PUT', `/${document.filePath}`, content);
  const { statusCode, code, record } = await client.pushRecord(document);
  if (statusCode !== 200) {
    throw new Error(`Document push returned statusCode=${statusCode}, code=${code}`);
  }
  return record;
}
