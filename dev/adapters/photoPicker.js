import { documentPicker, fileSystem } from './fileAdapters';

/** Unlike a phone's picker, it neither resizes nor converts the file. */
export const photoPicker = {
  async pickPhoto() {
    const [file] = await documentPicker.pickFiles({ allowMultiple: false });
    if (!file) {
      return null;
    }
    const bytes = await fileSystem.readBytes(file);
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
};
