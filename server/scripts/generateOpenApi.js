import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/routes/createOpenApiDocument.js';
import { operations } from '../src/routes/operations.js';

const json = JSON.stringify(createOpenApiDocument(operations), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${json}\n`);
