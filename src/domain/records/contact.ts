import { z } from 'zod';

import { maxTextLengths } from '../limits';
import { createRequiredTextSchema, createTextSchema, idSchema } from './fields';

export const contactSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(maxTextLengths.name, 'Enter a name.'),
  role: createTextSchema(maxTextLengths.name),
  phone: createTextSchema(maxTextLengths.name),
  email: createTextSchema(maxTextLengths.email),
});

/** Stricter than `contactSchema`, which must accept every stored or received contact. */
export const contactFormSchema = contactSchema.extend({
  email: contactSchema.shape.email.regex(
    /^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    'Enter an address such as name@example.com.',
  ),
});

export type Contact = z.infer<typeof contactSchema>;
