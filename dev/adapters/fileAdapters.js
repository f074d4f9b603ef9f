// Object URLs stand in for the phone's file URIs.

function describeFile(file) {
  return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
}

export const documentPicker = {
  pickFiles({ allowMultiple }) {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = allowMultiple;
      input.addEventListener('change', () => resolve([...input.files].map(describeFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    });
  },
};

const temporaryUris = [];

function createTemporaryUri(blob) {
  const uri = URL.createObjectURL(blob);
  temporaryUris.push(uri);
  return uri;
}

export const fileSystem = {
  async readBytes({ uri }) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  async writeTemporaryFile({ text }) {
    return createTemporaryUri(new Blob([text]));
  },
  async appendToFile({ uri, text }) {
    const response = await fetch(uri);
    const blob = new Blob([await response.blob(), text]);
    URL.revokeObjectURL(uri);
    return createTemporaryUri(blob);
  },
  async deleteTemporaryFiles() {
    temporaryUris.splice(0).forEach(uri => URL.revokeObjectURL(uri));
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
