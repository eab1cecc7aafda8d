import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'dist';

/** Reads a bundle of `npm run bundle`. `sourcePaths` are relative to the repository. */
export function readBundle(platform: Platform): { byteCount: number; sourcePaths: string[] } {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    byteCount: statSync(bundlePath).size,
    sourcePaths: sourceMap.sources.map(source => source.replace(/^\//, '')),
  };
}
