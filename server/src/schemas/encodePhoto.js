import sharp from 'sharp';
import { HttpError } from '../HttpError.js';

// The largest avatar is 84 points wide, at 3 pixels a point.
const PHOTO_SIDE_PX = 256;
const MAX_FILE_MB = 7;
const BYTES_PER_MB = 1024 * 1024;
// These bound the decoder's memory. Only a baseline JPEG is scaled down while it is read.
const MAX_BASELINE_JPEG_SIDE_PX = 6000;
const MAX_OTHER_SIDE_PX = 1024;
// JPEG, PNG and WebP. sharp also reads formats, such as SVG, whose cost no pixel limit bounds.
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_LENGTH = 12;

// No image is processed twice, so cached operations would only retain memory.
sharp.cache(false);

function refuseUnreadablePhoto() {
  throw new HttpError(422, 'PHOTO_UNREADABLE');
}

/** Resolves to the center square of the image file `bytes`: a small, upright JPEG without metadata. */
export async function encodePhoto(bytes) {
  if (bytes.length > MAX_FILE_MB * BYTES_PER_MB) {
    throw new HttpError(413, 'PHOTO_TOO_LARGE', { values: { maxFileMb: MAX_FILE_MB } });
  }
  if (!SIGNATURE_PATTERN.test(bytes.toString('latin1', 0, SIGNATURE_LENGTH))) {
    throw new HttpError(422, 'PHOTO_FORMAT_UNSUPPORTED');
  }
  // The default, failOn: 'warning', refuses the slightly malformed JPEGs of some phone cameras.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height, isProgressive } = await image
    .metadata()
    .catch(refuseUnreadablePhoto);
  const isBaselineJpeg = format === 'jpeg' && !isProgressive;
  const maxSidePx = isBaselineJpeg ? MAX_BASELINE_JPEG_SIDE_PX : MAX_OTHER_SIDE_PX;
  if (Math.max(width, height) > maxSidePx) {
    throw new HttpError(422, 'PHOTO_TOO_MANY_PIXELS', { values: { maxSidePx } });
  }
  return image
    .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadablePhoto);
}
