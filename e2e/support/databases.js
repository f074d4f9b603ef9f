import { randomBytes } from 'node:crypto';
import { startApiProcess } from './apiProcess';
import { hashFiles } from './hashFiles';

const TEMPLATE_PREFIX = 'ashinami_demo_';
const TEMPLATE_INPUT_PATHS = [
  'server/dev',
  'server/migrations',
  'server/src',
  'server/package-lock.json',
];
// Demo data is relative to the time at which it was seeded.
const TEMPLATE_LIFETIME_MS = 60 * 60 * 1000;

/** The server is an ES module package, which these CommonJS-compiled files can only import lazily. */
export function importDatabaseTools() {
  return import('../../server/dev/localDatabases.js');
}

export function generateDatabaseName() {
  return `ashinami_e2e_${randomBytes(6).toString('hex')}`;
}

async function dropExpiredTemplates(periodIndex) {
  const { dropLocalDatabase, withDatabase } = await importDatabaseTools();
  const databases = await withDatabase('postgres', database =>
    database.queryRows({ text: 'SELECT datname AS name FROM pg_database' }),
  );
  const templates = databases.filter(({ name }) => name.startsWith(TEMPLATE_PREFIX));
  for (const { name } of templates) {
    // A run that started in the previous period may still be copying its template.
    if (parseInt(name.slice(TEMPLATE_PREFIX.length), 10) < periodIndex - 1) {
      await dropLocalDatabase(name);
    }
  }
}

/** Returns the name of a database with the demo data, seeded only when its inputs have changed. */
export async function prepareTemplateDatabase() {
  const { buildDatabaseUrl, createLocalDatabase, dropLocalDatabase, hasLocalDatabase } =
    await importDatabaseTools();
  const periodIndex = Math.floor(Date.now() / TEMPLATE_LIFETIME_MS);
  const templateName = `${TEMPLATE_PREFIX}${periodIndex}_${hashFiles(TEMPLATE_INPUT_PATHS)}`;
  if (await hasLocalDatabase(templateName)) {
    return templateName;
  }

  await dropExpiredTemplates(periodIndex);
  // Seeded under another name, so that an interrupted run leaves no incomplete template.
  const seededName = generateDatabaseName();
  try {
    const apiProcess = await startApiProcess(buildDatabaseUrl(seededName));
    await apiProcess.stop();
    if (!(await hasLocalDatabase(templateName))) {
      await createLocalDatabase(templateName, seededName);
    }
  } finally {
    await dropLocalDatabase(seededName);
  }
  return templateName;
}
