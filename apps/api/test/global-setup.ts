import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { createTestDatabase } from './test-database';

/** Migrates the template database, which each test server copies. */
export default async function createTemplateDatabase(project) {
  const template = await createTestDatabase();
  await migrateDatabase(template.url, createLogger('error'));
  project.provide('templateDatabaseName', template.name);
  return template.dropDatabase;
}
