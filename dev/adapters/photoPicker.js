import { documentPicker, fileSystem } from './fileAdapters';

const MAX_SIDE_PX = 1024;

/** Scales the picked image down, as the phone's picker does. */
export const photoPicker = {
  async pickPhoto() {
    const [file] = await documentPicker.pickFiles({ allowMultiple: false });
    if (!file) {
      return null;
    }
    const image = await createImageBitmap(new Blob([await fileSystem.readBytes(file)]));
    const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = image.width * scale;
    canvas.height = image.height * scale;
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    const [, base64] = canvas.toDataURL().split(',');
    return base64;
  },
};
