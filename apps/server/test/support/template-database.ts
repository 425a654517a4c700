import { createTemporaryDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

/** Migrates one database per run. Each test server copies it. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateName', template.name);
  return () => template.dropDatabase();
}
