/** The picker and the file system share one in-memory directory. */
export function createFakeFileAdapters() {
  const bytesByUri = new Map();
  const pickFiles = jest.fn(async () => []);

  function storeFile({ name, text, bytes = Buffer.from(text), sizeBytes = bytes.length }) {
    const uri = `file:///fake/${bytesByUri.size}/${name}`;
    bytesByUri.set(uri, new Uint8Array(bytes));
    return { uri, name, sizeBytes };
  }

  return {
    documentPicker: {
      pickFiles,
      selectFiles: files => pickFiles.mockResolvedValueOnce(files.map(storeFile)),
    },
    fileSystem: {
      readBytes: jest.fn(async ({ uri }) => bytesByUri.get(uri)),
      writeTemporaryFile: jest.fn(
        async ({ fileName, text }) => storeFile({ name: fileName, text }).uri,
      ),
      appendToFile: jest.fn(async ({ uri, text }) => {
        bytesByUri.set(uri, Buffer.concat([bytesByUri.get(uri), Buffer.from(text)]));
        return uri;
      }),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
  };
}
