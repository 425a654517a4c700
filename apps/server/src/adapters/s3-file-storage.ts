import {
  DeleteObjectCommand,
  GetObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Options } from '../file-storage-config.ts';
import type { FileStorage } from '../services/file-storage.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const REQUEST_TIMEOUT_MS = 30_000;
const DELETION_PAGE_SIZE = 25;

/** Every setting is explicit, so that the SDK takes none from the environment or an instance metadata service. */
export function createS3Client({ region, endpoint, accessKeyId, secretAccessKey }: S3Options): S3Client {
  return new S3Client({
    region,
    endpoint,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    ignoreConfiguredEndpointUrls: true,
    forcePathStyle: endpoint !== undefined,
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      socketTimeout: REQUEST_TIMEOUT_MS,
      throwOnRequestTimeout: true,
    },
  });
}

export function createS3FileStorage(options: S3Options): FileStorage {
  const client = createS3Client(options);
  const { bucket } = options;
  return {
    async writeFile(key, content) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }));
    },

    async readFile(key) {
      const { Body: body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
      if (body === undefined) {
        throw new Error(`S3 returned no body for key=${key}`);
      }
      return Buffer.from(await body.transformToByteArray());
    },

    async listKeys(directoryKey) {
      const listing = { Bucket: bucket, Prefix: `${directoryKey}/`, Delimiter: '/' };
      const keys: string[] = [];
      for await (const page of paginateListObjectsV2({ client }, listing)) {
        keys.push(...(page.Contents ?? []).flatMap((object) => object.Key ?? []));
      }
      return keys;
    },

    // DeleteObjects is avoided: it reports failures inside a 200 response.
    async deleteDirectory(directoryKey) {
      const listing = { Bucket: bucket, Prefix: `${directoryKey}/` };
      for await (const page of paginateListObjectsV2({ client, pageSize: DELETION_PAGE_SIZE }, listing)) {
        const keys = page.Contents?.map((object) => object.Key) ?? [];
        await Promise.all(keys.map((key) => client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }))));
      }
    },
  };
}
