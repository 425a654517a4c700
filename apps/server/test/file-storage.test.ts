import { randomBytes, randomUUID } from 'node:crypto';
import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createDiskFileStorage } from '../src/adapters/disk-file-storage.ts';
import { createS3Client, createS3FileStorage } from '../src/adapters/s3-file-storage.ts';
import { createTemporaryDirectory } from './support/temporary-directory.ts';

const S3_OPTIONS = {
  endpoint: process.env.S3_TEST_ENDPOINT,
  region: 'ca-central-1',
  bucket: `fuel-fleet-${randomUUID()}`,
  accessKeyId: 'test-access-key',
  secretAccessKey: 'test-secret-key',
};
const CONTENT = Buffer.from('BOL 4471');

function defineContractTests(createStorage) {
  let storage;
  let orgId;

  beforeEach(async () => {
    storage = await createStorage();
    orgId = randomUUID();
  });

  test('returns the bytes of a 15 MiB file unchanged', async () => {
    const content = randomBytes(15 * 1024 * 1024);

    await storage.writeFile(`${orgId}/file/original`, content);

    expect((await storage.readFile(`${orgId}/file/original`)).equals(content)).toBe(true);
  });

  test('a second write replaces the content', async () => {
    await storage.writeFile(`${orgId}/file`, CONTENT);

    await storage.writeFile(`${orgId}/file`, Buffer.from('new'));

    expect(String(await storage.readFile(`${orgId}/file`))).toBe('new');
  });

  test('concurrent writes of one key leave one complete content', async () => {
    const contents = [randomBytes(500_000), randomBytes(700_000)];

    await Promise.all(contents.map((content) => storage.writeFile(`${orgId}/file`, content)));

    const storedContent = await storage.readFile(`${orgId}/file`);
    expect(contents.some((content) => content.equals(storedContent))).toBe(true);
  });

  test('reading a missing key rejects', async () => {
    await expect(storage.readFile(`${orgId}/missing`)).rejects.toThrow();
  });

  test('lists the keys directly under a directory', async () => {
    await storage.writeFile(`${orgId}/file`, CONTENT);
    await storage.writeFile(`${orgId}/nested/file`, CONTENT);

    expect(await storage.listKeys(orgId)).toEqual([`${orgId}/file`]);
  });

  test('a missing directory has no keys', async () => {
    expect(await storage.listKeys(orgId)).toEqual([]);
  });

  test('deleting a directory deletes nested files, beyond one page of a listing', async () => {
    const keys = Array.from({ length: 60 }, (_, index) => `${orgId}/${index}/original`);
    await Promise.all(keys.map((key) => storage.writeFile(key, CONTENT)));

    await storage.deleteDirectory(orgId);

    const reads = await Promise.allSettled(keys.map((key) => storage.readFile(key)));
    expect(reads.filter((read) => read.status === 'fulfilled')).toEqual([]);
  });

  test('deleting a directory keeps a sibling whose name has it as a prefix', async () => {
    await storage.writeFile(`${orgId}/file-10/original`, CONTENT);

    await storage.deleteDirectory(`${orgId}/file-1`);

    expect(await storage.readFile(`${orgId}/file-10/original`)).toEqual(CONTENT);
  });

  test('deleting a missing directory succeeds', async () => {
    await expect(storage.deleteDirectory(orgId)).resolves.toBeUndefined();
  });
}

describe('disk', () => {
  defineContractTests(async () => createDiskFileStorage(await createTemporaryDirectory()));
});

describe.runIf(S3_OPTIONS.endpoint)('S3', () => {
  beforeAll(() => createS3Client(S3_OPTIONS).send(new CreateBucketCommand({ Bucket: S3_OPTIONS.bucket })));

  defineContractTests(() => createS3FileStorage(S3_OPTIONS));

  test('a write with the wrong secret rejects', async () => {
    const storage = createS3FileStorage({ ...S3_OPTIONS, secretAccessKey: 'wrong' });

    await expect(storage.writeFile('file', CONTENT)).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
  });
});
