const { once } = require('node:events');
const path = require('node:path');
const express = require('express');
const { serveTile } = require('./map/serveTile');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const STATIC_DIRECTORIES = {
  '/': 'dev/public',
  '/fonts': 'assets/fonts',
  '/maplibre': 'node_modules/maplibre-gl/dist',
};

/**
 * Serves the preview page. The page reads `apiUrl` at run time, so one bundle works with any server.
 *
 * @param {object} options
 * @param {number} options.port 0 selects a free port.
 * @param {string} options.apiUrl
 * @param {Function} options.serveBundle Middleware that answers /dev/main.bundle.
 */
async function startPreviewServer({ port, apiUrl, serveBundle }) {
  const app = express();
  app.get('/configuration.json', (_request, response) => response.json({ apiUrl }));
  app.get('/tiles/:zoom/:x/:y', serveTile);
  for (const [urlPath, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(urlPath, express.static(path.join(ROOT_DIRECTORY, directory)));
  }
  app.use(serveBundle);

  const server = app.listen(port);
  await once(server, 'listening');
  return { url: `http://localhost:${server.address().port}`, stop: () => server.close() };
}

module.exports = { startPreviewServer };
