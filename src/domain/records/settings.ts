import { z } from 'zod';

import { maxTextLengths } from '../limits';
import {
  createRequiredTextSchema,
  createTextSchema,
  imagePathSchema,
  reminderDaysSchema,
} from './fields';

const headingSchema = createRequiredTextSchema(maxTextLengths.name, 'Enter a heading.');
const labelSchema = createRequiredTextSchema(maxTextLengths.shortName, 'Enter a label.');

export const reportHeadingsSchema = z.object({
  title: headingSchema,
  summary: headingSchema,
  findings: headingSchema,
  signOff: headingSchema,
});

export const settingsSchema = z.object({
  id: z.literal('settings'),
  findingLabel: labelSchema,
  findingLabelPlural: labelSchema,
  reportHeadings: reportHeadingsSchema,
  theme: z.enum(['system', 'light', 'dark']),
  defaultReminderDays: reminderDaysSchema,
  defaultAuditorName: createTextSchema(maxTextLengths.name),
  companyName: createTextSchema(maxTextLengths.name),
  companyLogoPath: imagePathSchema.nullable(),
  paperSize: z.enum(['a4', 'letter']),
  autoBackup: z.enum(['off', 'daily', 'weekly']),
  suggestsOshaCodes: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
