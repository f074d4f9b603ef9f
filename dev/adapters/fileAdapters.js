// Object URLs stand in for the phone's file URIs.
const blobsByUri = new Map();

function createUri(blob) {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

function deleteFile(uri) {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

function describeFile(uri) {
  const { name, size } = blobsByUri.get(uri);
  return { uri, name, sizeBytes: size };
}

async function readBlob(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

export const documentPicker = {
  pickFiles({ allowMultiple }) {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = allowMultiple;
      input.addEventListener('change', () =>
        resolve([...input.files].map(createUri).map(describeFile)),
      );
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    });
  },
};

/** Dropping files on the app stands in for opening them from another app. */
export const openedFiles = {
  subscribe(listener) {
    function handleDrop(event) {
      event.preventDefault();
      listener([...event.dataTransfer.files].map(createUri));
    }

    const subscription = new AbortController();
    window.addEventListener('dragover', event => event.preventDefault(), {
      signal: subscription.signal,
    });
    window.addEventListener('drop', handleDrop, { signal: subscription.signal });
    return () => subscription.abort();
  },
  receiveFiles: async uris => uris.map(describeFile),
};

const DRAFT_CACHE_NAME = 'drafts';

const temporaryUris = [];
const importCopyUris = [];

function createTemporaryUri(blob) {
  const uri = createUri(blob);
  temporaryUris.push(uri);
  return uri;
}

export const fileSystem = {
  readBytes: ({ uri }) => readBlob(blobsByUri.get(uri)),
  readRange: ({ uri, offset, length }) =>
    readBlob(blobsByUri.get(uri).slice(offset, offset + length)),
  async writeImportCopy(writeContent) {
    const parts = [];
    await writeContent(bytes => parts.push(new Blob([bytes])));
    const uri = createUri(new Blob(parts));
    importCopyUris.push(uri);
    return uri;
  },
  async deleteImportCopies() {
    importCopyUris.splice(0).forEach(deleteFile);
  },
  async writeTemporaryFile({ text }) {
    return createTemporaryUri(new Blob([text]));
  },
  async appendToFile({ uri, text }) {
    const blob = new Blob([blobsByUri.get(uri), text]);
    deleteFile(uri);
    return createTemporaryUri(blob);
  },
  async deleteTemporaryFiles() {
    temporaryUris.splice(0).forEach(deleteFile);
  },
  async writeDraftFile({ draftId, text }) {
    const cache = await caches.open(DRAFT_CACHE_NAME);
    await cache.put(draftId, new Response(text));
  },
  async readDraftFile(draftId) {
    const response = await caches.match(draftId, { cacheName: DRAFT_CACHE_NAME });
    return response.text();
  },
  async deleteDraftFile(draftId) {
    const cache = await caches.open(DRAFT_CACHE_NAME);
    await cache.delete(draftId);
  },
};

export const share = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
  shareText: ({ message }) => navigator.clipboard.writeText(message),
};
