import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

const require = createRequire(import.meta.url);

const ASSET_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));
const FONT_DIRECTORY = dirname(
  require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
);

/** Serves the pages' stylesheets, icon and font. */
export function createAssetRouter() {
  return express
    .Router()
    .use('/fonts', express.static(FONT_DIRECTORY, { maxAge: '30d' }))
    .use(express.static(ASSET_DIRECTORY));
}
