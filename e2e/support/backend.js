import { startPreviewServer } from '../../dev/previewServer';
import { startApiProcess } from './apiProcess';
import { generateDatabaseName, importDatabaseTools } from './databases';

function serveBuiltBundle(request, response, next) {
  if (request.path === '/dev/main.bundle') {
    response.sendFile(process.env.PREVIEW_BUNDLE_FILE, { dotfiles: 'allow' });
  } else {
    next();
  }
}

/** Calls `callback` while the API and the preview run on a new copy of the demo database. */
export async function withBackend(callback) {
  const { buildDatabaseUrl, createLocalDatabase, dropLocalDatabase, withDatabase } =
    await importDatabaseTools();
  const databaseName = generateDatabaseName();
  const databaseUrl = buildDatabaseUrl(databaseName);
  const queryRows = (text, values) =>
    withDatabase(databaseName, database => database.queryRows({ text, values }));

  await createLocalDatabase(databaseName, process.env.TEMPLATE_DATABASE_NAME);
  let apiProcess;
  let preview;
  try {
    apiProcess = await startApiProcess(databaseUrl);
    preview = await startPreviewServer({
      port: 0,
      apiUrl: apiProcess.url,
      serveBundle: serveBuiltBundle,
    });
    await callback({ apiUrl: apiProcess.url, previewUrl: preview.url, databaseUrl, queryRows });
  } finally {
    preview?.stop();
    await apiProcess?.stop();
    await dropLocalDatabase(databaseName);
  }
}
