import { readUploadedFile } from '../../apps/server/src/modules/files/files.service.ts';
import { sendRequest } from '../support/test-client.ts';

// These queries bypass the server's repositories, so that a defect there cannot hide itself.

export async function listLoadRows({ pool }, orgId) {
  const { rows } = await pool.query(
    `select id, driver_id as "driverId", bol_number as "bolNumber", litres::float8, notes, photo_paths as "photoPaths",
       status, pay_amount as "payAmount",
       (select count(*)::int from audit_entries where record_id = loads.id and action = 'created') as "creationCount"
     from loads where org_id = $1 and not is_deleted`,
    [orgId],
  );
  return rows;
}

/** Returns, by path, the hash of each upload whose file is in the server's storage. */
export async function readStoredPhotoHashes({ pool, referenceServer }, orgId) {
  const { rows } = await pool.query(
    'select id, org_id as "orgId", content_hash as "contentHash" from files where org_id = $1 and uploaded_at is not null',
    [orgId],
  );
  const hashes = {};
  for (const file of rows) {
    const content = await readUploadedFile(referenceServer.dependencies, file).catch(() => undefined);
    if (content?.length > 0) {
      hashes[`files/${file.id}`] = file.contentHash;
    }
  }
  return hashes;
}

/** Returns the records that the same user would receive on a new phone. */
export async function pullAllRecords({ referenceServer }, accessToken) {
  const { statusCode, body } = await sendRequest(referenceServer, 'GET', '/sync/changes', undefined, accessToken);
  if (statusCode !== 200) {
    throw new Error(`Full pull returned statusCode=${statusCode}, code=${body.code}`);
  }
  return body.records.filter((record) => !record.deleted);
}

/** A killed server's last commit can outlast its response. Taking the organisation's lock waits for it. */
export async function waitForOpenWrites({ pool }, orgId) {
  await pool.query('select from organisations where id = $1 for no key update', [orgId]);
}
