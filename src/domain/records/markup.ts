import { z } from 'zod';

import { maxTextLengths } from '../limits';
import { createTextSchema } from './fields';

const markupColors = ['red', 'yellow', 'white'] as const;

const colorSchema = z.enum(markupColors);
/** In pixels of the photo, from its top left corner. */
const pointSchema = z.object({ x: z.number(), y: z.number() });

export const markupShapeSchema = z.discriminatedUnion('tool', [
  z.object({ tool: z.literal('pen'), color: colorSchema, points: z.array(pointSchema) }),
  z.object({
    tool: z.enum(['arrow', 'rectangle']),
    color: colorSchema,
    start: pointSchema,
    end: pointSchema,
  }),
  z.object({
    tool: z.literal('text'),
    color: colorSchema,
    position: pointSchema,
    text: createTextSchema(maxTextLengths.name),
  }),
]);

export type Point = z.infer<typeof pointSchema>;
export type MarkupColor = (typeof markupColors)[number];
export type MarkupShape = z.infer<typeof markupShapeSchema>;
