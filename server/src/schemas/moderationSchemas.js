import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  timestampPageQuerySchema,
  timestampSchema,
} from './commonSchemas.js';
import { photoSchema } from './photoSchemas.js';

const subjectTypeSchema = z.enum([
  'rider',
  'photo',
  'introduction',
  'ride',
  'message',
  'announcement',
]);
const reasonSchema = z.enum(['harassment', 'offensive', 'spam', 'unsafe', 'other']);
const resolutionSchema = z.enum(['dismissed', 'content_removed', 'suspended']);

export const newReportSchema = z
  .object({
    subjectType: subjectTypeSchema,
    subjectId: idSchema.describe("For a photo or an introduction, the rider's id"),
    reason: reasonSchema,
    comment: createTextSchema({ maxLength: 500, isMultiline: true }).default(''),
  })
  .meta({ id: 'NewReport' });

export const reportReceiptSchema = z.object({ id: idSchema }).meta({ id: 'ReportReceipt' });

export const reportQuerySchema = timestampPageQuerySchema.extend({
  status: z.enum(['open', 'resolved']).default('open'),
});

const reportSchema = z
  .object({
    id: idSchema,
    subjectType: subjectTypeSchema,
    subjectId: idSchema,
    content: z.string().describe("The subject's text at the time of the report"),
    photo: photoSchema.nullable(),
    reason: reasonSchema,
    comment: z.string(),
    createdAt: timestampSchema,
    reporterName: z.string().nullable(),
    authorId: idSchema,
    authorName: z.string(),
    authorReportCount: z.int(),
    canRemoveContent: z.boolean().describe('False once a name, photo or introduction has changed'),
    canSuspend: z.boolean(),
    resolution: resolutionSchema.nullable(),
    resolverName: z.string().nullable(),
    resolvedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Report' });

export const reportPageSchema = createPageSchema(reportSchema).meta({ id: 'ReportPage' });

export const reportDecisionSchema = z
  .object({ resolution: resolutionSchema })
  .meta({ id: 'ReportDecision' });

export const suspensionPageSchema = createPageSchema(
  z
    .object({ userId: idSchema, displayName: z.string(), suspendedAt: timestampSchema })
    .meta({ id: 'Suspension' }),
).meta({ id: 'SuspensionPage' });
