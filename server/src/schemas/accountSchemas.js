import { z } from 'zod';
import { createPageQuerySchema, dateTimeSchema, idSchema } from './commonSchemas.js';
import { exportedFileSchema } from './routeSchemas.js';

export const accountExportQuerySchema = createPageQuerySchema(
  z.object({ sectionIndex: z.int().min(0), at: dateTimeSchema, id: idSchema }),
).pick({ cursor: true });

export const accountExportPartSchema = exportedFileSchema
  .extend({ nextCursor: z.string().nullable().describe('Requests the content that follows') })
  .meta({ id: 'AccountExportPart' });
