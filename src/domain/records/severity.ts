import { z } from 'zod';

import { maxSeverityCount, maxTextLengths, minSeverityCount } from '../limits';
import { createRequiredTextSchema, idSchema } from './fields';

export const severityNameSchema = createRequiredTextSchema(
  maxTextLengths.shortName,
  'Enter a name.',
);

export const severityIndexSchema = z
  .int()
  .min(0)
  .max(maxSeverityCount - 1);

export const severitySchema = z.object({
  id: idSchema,
  name: severityNameSchema,
  /** Consecutive from 0, the least severe. */
  rank: severityIndexSchema,
  defaultDueDays: z.int().min(0).max(365),
});

/** A severity's name and position on its scale, independent of any device's settings. */
export const severityLevelSchema = z.object({
  name: severityNameSchema,
  index: severityIndexSchema,
  count: z.int().min(minSeverityCount).max(maxSeverityCount),
});

export type Severity = z.infer<typeof severitySchema>;
export type SeverityLevel = z.infer<typeof severityLevelSchema>;
