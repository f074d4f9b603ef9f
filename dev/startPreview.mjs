import Metro from 'metro';
import { readEnvironment } from '../server/src/configuration.js';
import previewConfig from './metro.config.js';
import { startPreviewServer } from './previewServer.js';

const { PORT = 3000, PREVIEW_PORT = 8080 } = readEnvironment();

const { middleware } = await Metro.createConnectMiddleware(previewConfig);
const preview = await startPreviewServer({
  port: Number(PREVIEW_PORT),
  apiUrl: `http://localhost:${PORT}`,
  serveBundle: middleware,
});
console.log(`Browser preview: ${preview.url}`);
