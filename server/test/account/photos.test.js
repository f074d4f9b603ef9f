import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createImage, createPhoto } from '../factories/photos.js';
import { createBlock } from '../factories/relationships.js';
import { resolveNewReport } from '../factories/reports.js';
import { createRider } from '../factories/riders.js';
import { createRiders } from '../factories/rides.js';
import { setUpTestServer } from '../support/testServer.js';

const RED = [1, 0, 0];
const BLUE = [0, 0, 1];
const WHITE = [1, 1, 1];

setUpTestServer();

function uploadPhoto(rider, bytes) {
  return rider.put('/v1/me/photo', { base64: bytes.toString('base64') });
}

/** Uploads the sharp image `image`, and resolves to the file that another rider receives. */
async function uploadAndDownload(image) {
  const [owner, viewer] = await createRiders(2);
  const { body: profile } = await uploadPhoto(owner, await image.toBuffer());
  const { body: photo } = await viewer.get(`/v1/photos/${profile.photoId}`);
  return Buffer.from(photo.dataUri.replace('data:image/jpeg;base64,', ''), 'base64');
}

/** Each channel is rounded to 0 or 1. */
async function readPixel(bytes, position) {
  const pixel = sharp(bytes).extract({ ...position, width: 1, height: 1 });
  return Array.from(await pixel.raw().toBuffer(), value => Math.round(value / 255));
}

/** A 12-megapixel portrait as a camera stores it: sideways, with its blue top at the left. */
function createCameraPhoto() {
  const blueHalf = { create: { width: 2016, height: 3024, channels: 3, background: 'blue' } };
  return createImage({ width: 4032, height: 3024 })
    .composite([{ input: blueHalf, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .withExif({
      IFD0: { Model: 'Pixel 9' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 2/1' },
    })
    .jpeg();
}

/** A small PNG whose header declares 50,000 by 50,000 pixels. */
async function createHugePng() {
  const bytes = await createImage().png().toBuffer();
  bytes.writeUInt32BE(50_000, 16);
  bytes.writeUInt32BE(50_000, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

async function truncateImage(image) {
  const bytes = await image.toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

describe('an uploaded photo', () => {
  it.each(['jpeg', 'png', 'webp'])('becomes a JPEG of 256 by 256 pixels, from %s', async format => {
    const bytes = await uploadAndDownload(createImage().toFormat(format));

    const metadata = await sharp(bytes).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 256, height: 256 });
  });

  it('is rotated by its EXIF orientation', async () => {
    const bytes = await uploadAndDownload(createCameraPhoto());

    expect(await readPixel(bytes, { left: 250, top: 5 })).toEqual(BLUE);
    expect(await readPixel(bytes, { left: 5, top: 250 })).toEqual(RED);
  });

  it('loses its GPS position and other metadata', async () => {
    const listMetadata = async bytes => {
      const metadata = await sharp(bytes).metadata();
      return ['exif', 'icc', 'orientation'].filter(name => name in metadata);
    };
    expect(await listMetadata(await createCameraPhoto().toBuffer())).toHaveLength(3);

    const bytes = await uploadAndDownload(createCameraPhoto());

    expect(await listMetadata(bytes)).toEqual([]);
  });

  it('is white where it was transparent', async () => {
    const bytes = await uploadAndDownload(createImage({ background: 'transparent' }).png());

    expect(await readPixel(bytes, { left: 128, top: 128 })).toEqual(WHITE);
  });
});

describe('an upload is refused, and the earlier photo kept, for', () => {
  const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  it.each([
    ['an empty file', 'PHOTO_FORMAT_UNSUPPORTED', () => Buffer.alloc(0)],
    ['a PDF', 'PHOTO_FORMAT_UNSUPPORTED', () => Buffer.from('%PDF-1.7')],
    ['an SVG', 'PHOTO_FORMAT_UNSUPPORTED', () => Buffer.from(SVG)],
    ['a HEIC file', 'PHOTO_FORMAT_UNSUPPORTED', () => Buffer.from('\0\0\0\x18ftypheic')],
    ['a truncated JPEG', 'PHOTO_UNREADABLE', () => truncateImage(createCameraPhoto())],
    ['a truncated PNG', 'PHOTO_UNREADABLE', () => truncateImage(createImage().png())],
    ['a bare signature', 'PHOTO_UNREADABLE', () => Buffer.from([0xff, 0xd8, 0xff])],
    ['a file of over 7 MiB', 'PHOTO_TOO_LARGE', () => Buffer.alloc(7 * 1024 * 1024 + 1)],
    ['2,500 megapixels', 'PHOTO_TOO_MANY_PIXELS', createHugePng],
    [
      'a JPEG side of 6,001 pixels',
      'PHOTO_TOO_MANY_PIXELS',
      () => createImage({ width: 6001 }).jpeg().toBuffer(),
    ],
    [
      'a PNG side of 1,025 pixels',
      'PHOTO_TOO_MANY_PIXELS',
      () => createImage({ width: 1025 }).png().toBuffer(),
    ],
    [
      'a progressive side of 1,025 pixels',
      'PHOTO_TOO_MANY_PIXELS',
      () => createImage({ width: 1025 }).jpeg({ progressive: true }).toBuffer(),
    ],
  ])('%s', async (_title, expectedCode, createBytes) => {
    const rider = await createRider();
    const photoId = await createPhoto(rider);

    const response = await uploadPhoto(rider, await createBytes());

    expect(response.body.code).toBe(expectedCode);
    expect((await rider.get('/v1/me')).body.photoId).toBe(photoId);
  });
});

describe('a photo answers 404 once its owner', () => {
  it.each([
    ['has replaced it', owner => createPhoto(owner, 'blue')],
    ['has removed it', owner => owner.delete('/v1/me/photo')],
    ['has deleted their account', owner => owner.delete('/v1/me')],
    ['has blocked the viewer', (owner, viewer) => createBlock(owner, viewer)],
    ['is blocked by the viewer', (owner, viewer) => createBlock(viewer, owner)],
    ['is suspended', (owner, viewer) => resolveNewReport(viewer, 'rider', owner, 'suspended')],
  ])('%s', async (_title, changeAccess) => {
    const [owner, viewer] = await createRiders(2);
    const photoId = await createPhoto(owner);

    await changeAccess(owner, viewer);

    expect((await viewer.get(`/v1/photos/${photoId}`)).status).toBe(404);
  });
});
