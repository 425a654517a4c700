import { randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { DATABASE_URL, runAdminQuery } from '../../dev/databases.ts';

/** Returns the URL of an empty database whose owner is a new role and no superuser. Both last for the test. */
export async function createOwnedDatabase({
  clusterUrl = DATABASE_URL,
  roleOptions = 'in role fuel_fleet_tenant',
} = {}) {
  const name = `fuel_fleet_temporary_${randomBytes(8).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  const adminUrl = Object.assign(new URL(clusterUrl), { pathname: 'postgres' }).href;
  await runAdminQuery(`create role ${name} login password '${password}' ${roleOptions}`, [], adminUrl);
  await runAdminQuery(`create database ${name} owner ${name} template template0 encoding 'UTF8'`, [], adminUrl);
  onTestFinished(async () => {
    await runAdminQuery(`drop database ${name} with (force)`, [], adminUrl);
    await runAdminQuery(`drop role ${name}`, [], adminUrl);
  });
  return Object.assign(new URL(clusterUrl), { username: name, password, pathname: name }).href;
}
