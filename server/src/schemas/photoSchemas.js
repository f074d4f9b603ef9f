import { z } from 'zod';
import { idSchema } from './commonSchemas.js';

export const photoIdSchema = idSchema.nullable().describe('For getPhoto. Null without a photo');

export const photoUploadSchema = z
  .object({ base64: z.string().describe('A JPEG, PNG or WebP file') })
  .meta({ id: 'PhotoUpload' });

export const photoSchema = z
  .object({ dataUri: z.string().describe('A square JPEG') })
  .meta({ id: 'Photo' });
