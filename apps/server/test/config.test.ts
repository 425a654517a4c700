import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.ts';
import { PRODUCTION_VARIABLES } from './support/production-process.ts';

const DISK_VARIABLES = {
  ...PRODUCTION_VARIABLES,
  DATABASE_URL: 'postgres://fuel_fleet@127.0.0.1/fuel_fleet',
  FILE_STORAGE_DIRECTORY: '/var/lib/fuel-fleet',
};
const S3_VARIABLES = {
  ...DISK_VARIABLES,
  FILE_STORAGE_DIRECTORY: undefined,
  S3_BUCKET: 'fleet-files',
  S3_REGION: 'ca-central-1',
  S3_ACCESS_KEY_ID: 'key',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test('a blank variable takes its default', () => {
  expect(parseConfig({ ...DISK_VARIABLES, PORT: '', S3_BUCKET: ' ' })).toMatchObject({
    PORT: 3000,
    fileStorage: { kind: 'disk' },
  });
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(parseConfig({ ...DISK_VARIABLES, PUBLIC_URL: 'https://fleet.example/' }).PUBLIC_URL).toBe(
    'https://fleet.example',
  );
});

test('TRUSTED_PROXIES is a list of addresses and ranges', () => {
  expect(parseConfig({ ...DISK_VARIABLES, TRUSTED_PROXIES: '::1, 10.0.0.0/8' }).TRUSTED_PROXIES).toEqual([
    '::1',
    '10.0.0.0/8',
  ]);
});

test.each([
  [{ DATABASE_URL: 'mysql://user:secret@127.0.0.1/fleet' }, 'DATABASE_URL: must be a URL that starts with postgres://'],
  [{ JWT_SECRET: 'short' }, 'JWT_SECRET: must have at least 32 characters'],
  [{ PORT: 'http' }, 'PORT: must be a port number'],
  [{ MAIL_FROM: 'Fuel Fleet' }, 'MAIL_FROM: must contain an e-mail address'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: must list IP addresses or CIDR ranges'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES: must not trust every address'],
])('refuses %o', (variables, expectedMessage) => {
  expect(() => parseConfig({ ...DISK_VARIABLES, ...variables })).toThrow(expectedMessage);
});

test.each([
  { S3_REGION: 'ca-central-1' },
  { S3_REGION: 'ca-west-1', S3_ENDPOINT: 'https://s3.ca-west-1.amazonaws.com' },
  { S3_REGION: 'montreal', S3_ENDPOINT: 'https://storage.example' },
])('accepts S3 with %o', (variables) => {
  expect(parseConfig({ ...S3_VARIABLES, ...variables }).fileStorage).toMatchObject({
    kind: 's3',
    bucket: 'fleet-files',
  });
});

test.each([
  [{ S3_REGION: 'us-east-1' }, 'S3_REGION: must be an AWS region in Canada'],
  [{ S3_REGION: 'us-east-1', S3_ENDPOINT: 'https://s3.amazonaws.com' }, 'S3_REGION: must be an AWS region in Canada'],
  [{ S3_ENDPOINT: 'https://s3.us-east-2.amazonaws.com' }, 'S3_ENDPOINT: must be an endpoint of S3_REGION=ca-central-1'],
  [{ S3_ENDPOINT: 'storage' }, 'S3_ENDPOINT: must be an http:// or https:// URL'],
  [{ S3_SECRET_ACCESS_KEY: undefined }, 'S3_SECRET_ACCESS_KEY: is required'],
  [{ FILE_STORAGE_DIRECTORY: '/files' }, 'FILE_STORAGE_DIRECTORY: cannot be set together'],
])('refuses S3 with %o', (variables, expectedMessage) => {
  expect(() => parseConfig({ ...S3_VARIABLES, ...variables })).toThrow(expectedMessage);
});
