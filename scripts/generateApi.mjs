import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { extractFieldLimits } from './extractFieldLimits.mjs';

// Loading TypeScript through the ES module loader parses its 9 MB twice.
const require = createRequire(import.meta.url);
const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const typescript = require('typescript');

const SCHEMA_FILE = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/data/generated';
const GENERATOR_INPUT_FILE = 'dist/generatorInput.json';
const HEADER = `// Generated from ${SCHEMA_FILE} by \`npm run generate:api\`. Do not edit.\n`;

function adaptForGenerator(key, value) {
  if (key === 'parameters' && Array.isArray(value)) {
    // The base query sets every header.
    return value.filter(parameter => parameter.in !== 'header');
  }
  if (key === 'requestBody') {
    // The generator names an argument after its schema; an anonymous wrapper makes it `body`.
    const { schema } = value.content['application/json'];
    return { ...value, content: { 'application/json': { schema: { allOf: [schema] } } } };
  }
  return value;
}

const document = JSON.parse(await readFile(SCHEMA_FILE, 'utf8'), adaptForGenerator);
const operations = Object.values(document.paths)
  .flatMap(Object.entries)
  .map(([method, operation]) => ({ ...operation, method }));

function formatConstant(name, value) {
  return `export const ${name} = ${JSON.stringify(value, null, 2)};\n`;
}

function mapOperations(getValue) {
  return Object.fromEntries(
    operations.map(operation => [operation.operationId, getValue(operation)]),
  );
}

function formatHook({ operationId, method, summary }) {
  const name = operationId[0].toUpperCase() + operationId.slice(1);
  const endpoint = `generatedApi.endpoints.${operationId}`;
  if (method !== 'get') {
    return `
/** ${summary} */
export const use${name}Mutation = options => ${endpoint}.useMutation(options);
`;
  }
  return `
/**
 * ${summary}
 * @param {import('./apiTypes').${name}ApiArg} [args]
 * @returns {{data?: import('./apiTypes').${name}ApiResponse} & Record<string, any>}
 */
export const use${name}Query = (args, options) => useScreenQuery(${endpoint}, args, options);
`;
}

await mkdir(path.dirname(GENERATOR_INPUT_FILE), { recursive: true });
await writeFile(GENERATOR_INPUT_FILE, JSON.stringify(document));

// The generator emits TypeScript: its code becomes endpoints.js and its types apiTypes.d.ts.
const typedSource = await generateEndpoints({
  schemaFile: GENERATOR_INPUT_FILE,
  apiFile: '../baseApi',
  apiImport: 'baseApi',
  exportName: 'generatedApi',
  tag: true,
  encodePathParams: true,
});

const sourcesByFileName = {
  'endpoints.js': [
    typescript.transpileModule(typedSource, { compilerOptions: { target: 'esnext' } }).outputText,
  ],
  'apiTypes.d.ts': typescript
    .createSourceFile('api.ts', typedSource, typescript.ScriptTarget.Latest, true)
    .statements.filter(typescript.isTypeAliasDeclaration)
    .map(statement => `${statement.getText()}\n`),
  'hooks.js': [
    "import { useScreenQuery } from '../useScreenQuery';\n",
    "import { generatedApi } from './endpoints';\n",
    ...operations.map(formatHook),
  ],
  'operations.js': [
    formatConstant('API_CHECKSUM', crc32(JSON.stringify(document))),
    formatConstant(
      'OPERATIONS',
      mapOperations(({ method, tags }) => ({ method, tag: tags?.[0] })),
    ),
  ],
  'fieldLimits.js': [
    formatConstant(
      'FIELD_LIMITS',
      mapOperations(operation => extractFieldLimits(operation, document)),
    ),
  ],
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, sources] of Object.entries(sourcesByFileName)) {
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), [HEADER, ...sources].join(''));
}
