import { createEmitter } from './createEmitter';

/** These adapters share one in-memory directory. */
export function createFakeFileAdapters() {
  const bytesByUri = new Map();
  const filesByUri = new Map();
  const textsByDraftId = new Map();
  const openings = createEmitter();
  const pickFiles = jest.fn(async () => []);

  function storeFile({ name, text, bytes = Buffer.from(text), sizeBytes = bytes.length }) {
    const uri = `file:///fake/${bytesByUri.size}/${name}`;
    bytesByUri.set(uri, new Uint8Array(bytes));
    filesByUri.set(uri, { uri, name, sizeBytes });
    return filesByUri.get(uri);
  }

  return {
    documentPicker: {
      pickFiles,
      selectFiles: files => pickFiles.mockResolvedValueOnce(files.map(storeFile)),
    },
    openedFiles: {
      subscribe: openings.subscribe,
      receiveFiles: async uris => uris.map(uri => filesByUri.get(uri)),
      emit: files => openings.emit(files.map(file => storeFile(file).uri)),
    },
    fileSystem: {
      readBytes: jest.fn(async ({ uri }) => bytesByUri.get(uri)),
      readRange: jest.fn(async ({ uri, offset, length }) =>
        bytesByUri.get(uri).slice(offset, offset + length),
      ),
      writeImportCopy: jest.fn(async writeContent => {
        const chunks = [];
        await writeContent(bytes => chunks.push(bytes));
        return storeFile({ name: 'copy', bytes: Buffer.concat(chunks) }).uri;
      }),
      deleteImportCopies: jest.fn(async () => {}),
      writeTemporaryFile: jest.fn(
        async ({ fileName, text }) => storeFile({ name: fileName, text }).uri,
      ),
      appendToFile: jest.fn(async ({ uri, text }) => {
        bytesByUri.set(uri, Buffer.concat([bytesByUri.get(uri), Buffer.from(text)]));
        return uri;
      }),
      deleteTemporaryFiles: jest.fn(async () => {}),
      writeDraftFile: jest.fn(async ({ draftId, text }) => textsByDraftId.set(draftId, text)),
      readDraftFile: jest.fn(
        async draftId => textsByDraftId.get(draftId) ?? Promise.reject(new Error('ENOENT')),
      ),
      deleteDraftFile: jest.fn(async draftId => textsByDraftId.delete(draftId)),
      countDraftFiles: () => textsByDraftId.size,
    },
  };
}
