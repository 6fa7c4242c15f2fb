// Fails if a Hermes bundle in dist/ is missing or contains development or browser code.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const outputDirectory = 'dist';
const phoneAdapterSource = '/src/platform/phone/create-phone-platform.ts';
const forbiddenSourcePattern =
  /^\/(dev|test|benchmark)\/|\/node_modules\/(react-native-web|react-dom|sql\.js)\//;

const platformMetadataSchema = z.object({ bundle: z.string().endsWith('.hbc') });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformMetadataSchema, android: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`));

  // If the path format of `sources` changed, the pattern would match nothing and always pass.
  if (!sources.includes(phoneAdapterSource)) {
    throw new Error(`The ${platform} source map does not list ${phoneAdapterSource}`);
  }

  const forbiddenSources = sources.filter((source) => forbiddenSourcePattern.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle has forbidden sources:\n${forbiddenSources.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sources.length} sources, no development or browser code`);
}

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
