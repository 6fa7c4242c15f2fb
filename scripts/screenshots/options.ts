import { parseArgs } from 'node:util';

import { z } from 'zod';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    viewport: { type: 'string', multiple: true, default: ['phone'] },
    'pixel-ratio': { type: 'string', default: '1' },
    'large-text': { type: 'boolean', default: false },
    sheet: { type: 'boolean', default: false },
  },
});

export const options = {
  namePrefixes: positionals,
  themes: z.array(z.enum(['light', 'dark'])).parse(values.theme),
  viewportNames: z.array(z.enum(['phone', 'narrow', 'tablet'])).parse(values.viewport),
  pixelRatio: z.coerce.number().positive().parse(values['pixel-ratio']),
  hasLargeText: values['large-text'],
  writesSheets: values.sheet,
};
