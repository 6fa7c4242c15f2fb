import { z } from 'zod';

import { idSchema, imagePathSchema, revisionSchema, timestampSchema } from './fields';
import { markupShapeSchema } from './markup';

/** A photo's files and markup. An editor holds these until its record is saved. */
export const photoContentSchema = z.object({
  id: idSchema,
  filePath: imagePathSchema,
  annotatedPath: imagePathSchema.nullable(),
  /** Shows the annotated image if there is one. */
  thumbnailPath: imagePathSchema,
  markup: z.array(markupShapeSchema),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: timestampSchema,
});

export const photoSchema = photoContentSchema.extend({
  auditId: idSchema,
  ownerType: z.enum(['finding', 'response', 'review']),
  ownerId: idSchema,
  sortOrder: z.int().nonnegative(),
  revision: revisionSchema,
});

export type PhotoContent = z.infer<typeof photoContentSchema>;
export type Photo = z.infer<typeof photoSchema>;
