import { z } from 'zod';

import { maxTextLengths } from '../limits';
import { createRequiredTextSchema, createTextSchema, idSchema } from './fields';

export const locationSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(maxTextLengths.name, 'Enter a name.'),
  address: createTextSchema(maxTextLengths.address),
  notes: createTextSchema(maxTextLengths.note),
});

export type Location = z.infer<typeof locationSchema>;
