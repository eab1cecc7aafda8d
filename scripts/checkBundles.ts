import assert from 'node:assert/strict';
import { PLATFORMS, readBundle } from './bundleFiles';

const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|benchmarks|functions)\//;

for (const platform of PLATFORMS) {
  const { byteCount, sourcePaths } = readBundle(platform);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sourcePaths.length} modules`);

  assert(sourcePaths.includes('index.ts'), `The ${platform} source map does not list index.ts`);
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );
  assert(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTE_COUNT} bytes`,
  );
}
