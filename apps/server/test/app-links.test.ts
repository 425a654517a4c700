import { describe, expect, test } from 'vitest';
import { parseConfig } from '../src/config.ts';
import { createTestServer } from './support/test-server.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');
const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/fuel_fleet',
  PUBLIC_URL: 'https://fleet.example',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'fleet@fleet.example',
  FILE_STORAGE_DIRECTORY: '/var/files',
};

const unconfiguredServer = await createTestServer();
const { app } = await createTestServer({
  overrides: {
    settings: {
      ...unconfiguredServer.dependencies.settings,
      appleTeamId: 'A1B2C3D4E5',
      androidCertificateFingerprints: [FINGERPRINT],
      minimumAppVersion: '1.2.0',
      appStoreUrl: 'https://store.example/id1',
    },
  },
});

test('the iOS association file gives the app the sign-in and invite links', async () => {
  const { applinks } = (await app.inject('/.well-known/apple-app-site-association')).json();

  expect(applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.ca.fuelfleet.app'], components: [{ '/': '/auth/link' }, { '/': '/invite/*' }] },
  ]);
});

test('the Android association file names the app and its certificate', async () => {
  expect((await app.inject('/.well-known/assetlinks.json')).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: 'ca.fuelfleet.app', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])('%s is not found without its setting', async (name) => {
  expect((await unconfiguredServer.app.inject(`/.well-known/${name}`)).statusCode).toBe(404);
});

test('GET /config reports the minimum app version and the App Store listing', async () => {
  expect((await app.inject('/config')).json()).toMatchObject({
    minimum_app_version: '1.2.0',
    app_store_url: 'https://store.example/id1',
  });
});

describe('the configuration', () => {
  test('normalizes a list of fingerprints', () => {
    const config = parseConfig({
      ...ENVIRONMENT,
      ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
    });

    expect(config.ANDROID_CERTIFICATE_FINGERPRINTS).toEqual([FINGERPRINT, FINGERPRINT]);
  });

  test.each([
    ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
    ['APPLE_TEAM_ID', 'my team'],
    ['APP_STORE_URL', 'store'],
    ['MINIMUM_APP_VERSION', '1.2'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });
});
