import { z } from 'zod';
import { idSchema } from './commonSchemas.js';
import { encodePhoto } from './encodePhoto.js';

export const photoIdSchema = idSchema.nullable().describe('For getPhoto. Null without a photo');

export const photoUploadSchema = z
  .object({ base64: z.string().describe('A JPEG, PNG or WebP file') })
  .meta({ id: 'PhotoUpload' })
  .transform(async ({ base64 }) => ({
    photoJpeg: await encodePhoto(Buffer.from(base64, 'base64')),
  }));

export const photoSchema = z
  .object({ dataUri: z.string().describe('A square JPEG') })
  .meta({ id: 'Photo' });
