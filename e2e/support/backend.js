import { startPreviewServer } from '../../dev/previewServer';
import { generateDatabaseName, importDatabaseTools } from './databases';

function serveBuiltBundle(request, response, next) {
  if (request.path === '/dev/main.bundle') {
    response.sendFile(process.env.PREVIEW_BUNDLE_FILE, { dotfiles: 'allow' });
  } else {
    next();
  }
}

/**
 * Calls `callback` while the API and the preview run on a new database.
 * @param {object} options
 * @param {string} [options.templateName] The database to copy. Without it, the new one is empty.
 * @param {Function} options.startApi Takes the database's URL, and resolves to `{url, stop}`.
 */
export async function withBackend({ templateName, startApi }, callback) {
  const { buildDatabaseUrl, createLocalDatabase, dropLocalDatabase, withDatabase } =
    await importDatabaseTools();
  const databaseName = generateDatabaseName();
  const databaseUrl = buildDatabaseUrl(databaseName);
  const queryRows = (text, values) =>
    withDatabase(databaseName, database => database.queryRows({ text, values }));

  await createLocalDatabase(databaseName, templateName);
  let apiProcess;
  let preview;
  try {
    apiProcess = await startApi(databaseUrl);
    preview = await startPreviewServer({
      port: 0,
      apiUrl: apiProcess.url,
      serveBundle: serveBuiltBundle,
    });
    await callback({
      apiProcess,
      apiUrl: apiProcess.url,
      previewUrl: preview.url,
      databaseUrl,
      queryRows,
    });
  } finally {
    preview?.stop();
    await apiProcess?.stop();
    await dropLocalDatabase(databaseName);
  }
}
