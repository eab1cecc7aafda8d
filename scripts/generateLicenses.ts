import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { PLATFORMS, readBundle } from './bundleFiles';

const OUTPUT_PATH = 'src/assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

function readLicense(directory: string): { name: string; license: string; paragraphs: string[] } {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find(entry => /^licen[sc]e/i.test(entry));
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : `Licensed under ${license}.`;
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '));
  return { name, license, paragraphs };
}

const directories = PLATFORMS.flatMap(platform => readBundle(platform).sourcePaths).flatMap(
  sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
);
const licenses = sortBy(
  uniqBy(uniq(directories).map(readLicense), ({ name }) => name),
  ['name'],
);

// Most licenses differ only in their copyright line, so each paragraph is stored once.
const paragraphs = uniq(licenses.flatMap(license => license.paragraphs));
const packages = licenses.map(({ name, license, paragraphs: ownParagraphs }) => ({
  name,
  license,
  paragraphIndexes: ownParagraphs.map(paragraph => paragraphs.indexOf(paragraph)),
}));
writeFileSync(OUTPUT_PATH, JSON.stringify({ packages, paragraphs }));
