import sharp from 'sharp';
import { replacePhoto } from '../../src/services/profile/photos.js';
import { testServer } from '../support/testServer.js';

/** A sharp image of one colour. */
export function createImage({ width = 400, height = 300, background = 'red' } = {}) {
  return sharp({ create: { width, height, background, channels: 4 }, limitInputPixels: false });
}

/** Gives `rider` a photo of the colour `background`, and resolves to its id. */
export async function createPhoto(rider, background) {
  const photoJpeg = await createImage({ width: 8, height: 8, background }).jpeg().toBuffer();
  const { photoId } = await replacePhoto(testServer.database, { userId: rider.id, photoJpeg });
  return photoId;
}
