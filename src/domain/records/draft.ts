import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { photoContentSchema } from './photo';

/** The unsaved state of one editor. */
export const draftSchema = z.object({
  id: z.string(),
  kind: z.enum(['audit', 'finding', 'location', 'contact', 'response', 'review', 'verification']),
  /** The edited record. For `response`, `review` and `verification` it is the finding. */
  recordId: idSchema,
  /** The stored audit whose deletion also deletes this draft. */
  auditId: idSchema.nullable(),
  /** The form's values, which need not be valid. */
  formValues: z.record(z.string(), z.json()),
  photos: z.array(photoContentSchema),
  /** True while the camera or the gallery is open. */
  isAwaitingPhoto: z.boolean(),
  updatedAt: timestampSchema,
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftKind = Draft['kind'];

export function getDraftId(kind: DraftKind, recordId: string): string {
  return `${kind}:${recordId}`;
}
