import { z } from 'zod';

import { maxTextLengths } from '../limits';
import {
  createRequiredTextSchema,
  idSchema,
  imagePathSchema,
  revisionSchema,
  roundNumberSchema,
  timestampSchema,
} from './fields';

export const signatureSchema = z.object({
  id: idSchema,
  auditId: idSchema,
  signerName: createRequiredTextSchema(maxTextLengths.name, 'Enter your name.'),
  role: z.enum(['auditor', 'auditee']),
  imagePath: imagePathSchema,
  roundNumber: roundNumberSchema,
  signedAt: timestampSchema,
  revision: revisionSchema,
});

export type Signature = z.infer<typeof signatureSchema>;
