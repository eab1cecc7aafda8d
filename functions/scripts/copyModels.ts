import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { MODEL_MANIFEST, type ModelFile } from './modelManifest';

const PACKAGES_DIRECTORY = path.join(__dirname, '../../node_modules');
const OUTPUT_DIRECTORY = path.join(__dirname, '../models');

const loadModule = createRequire(__filename);

const READERS: Record<ModelFile['encoding'], (filePath: string) => Buffer> = {
  binary: filePath => readFileSync(filePath),
  jsonModule: filePath => Buffer.from(JSON.stringify(loadModule(filePath))),
  base64Module: filePath => Buffer.from(loadModule(filePath), 'base64'),
};

function copyModelFile({ name, packageName, paths, encoding, byteRange, sha256 }: ModelFile): void {
  const parts = paths.map(filePath =>
    READERS[encoding](path.join(PACKAGES_DIRECTORY, packageName, filePath)),
  );
  const bytes = Buffer.concat(parts).subarray(...(byteRange ?? []));
  const actualSha256 = createHash('sha256').update(bytes).digest('hex');
  if (actualSha256 !== sha256) {
    throw new Error(`${name} from ${packageName} has SHA-256 ${actualSha256}; expected ${sha256}`);
  }
  // The rename is atomic, so a running emulator never reads a partial file.
  const outputPath = path.join(OUTPUT_DIRECTORY, name);
  writeFileSync(`${outputPath}.partial`, bytes);
  renameSync(`${outputPath}.partial`, outputPath);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
MODEL_MANIFEST.forEach(copyModelFile);
