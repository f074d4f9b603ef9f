import { randomBytes } from 'node:crypto';
import { createLocalDatabase, dropLocalDatabase, withDatabase } from '../../dev/localDatabases.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** Migrates one template database, which each test file then copies. */
export async function setup(project) {
  const templateName = `ashinami_test_${randomBytes(4).toString('hex')}`;
  await createLocalDatabase(templateName);
  await withDatabase(templateName, migrateDatabase);
  project.provide('templateDatabaseName', templateName);
  return () => dropLocalDatabase(templateName);
}
