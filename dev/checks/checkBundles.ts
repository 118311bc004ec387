import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { PROJECT_ROOT, runExpo } from '../runExpo';

/** Hermes bytecode for each platform. docs/performance.md records the current sizes. */
const BUNDLE_BUDGET_BYTES = 9_000_000;

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson<Data>(filePath: string, schema: z.ZodType<Data>): Data {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

function checkBundle(platform: string, bundlePath: string): void {
  const bytecode = readFileSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`, sourceMapSchema);
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  const threeBuilds = sources.filter((source) => /\/three\/build\/three\.(cjs|module\.js)$/.test(source));
  console.log(`${platform}: ${bytecode.length} of ${BUNDLE_BUDGET_BYTES} bytes, ${sources.length} modules`);

  assert(
    projectSources.some((source) => source.endsWith('Frontend/index.tsx')),
    `${platform} bundle lacks Frontend/index.tsx`,
  );
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)(dev|e2e)\/|\.test\./.test(source)),
    [],
    `${platform} bundle holds dev or test code`,
  );
  assert(!bytecode.includes('emitWarning'), `${platform} bundle calls process.emitWarning, which React Native lacks`);
  assert.equal(threeBuilds.length, 1, `${platform} bundle must hold one build of three: ${threeBuilds.join(', ')}`);
  assert(
    bytecode.length <= BUNDLE_BUDGET_BYTES,
    `${platform} bundle exceeds BUNDLE_BUDGET_BYTES = ${BUNDLE_BUDGET_BYTES}`,
  );
}

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'), metadataSchema);
for (const platform of PLATFORMS) checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
