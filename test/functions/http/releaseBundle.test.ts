import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const INSPECTION_SCRIPT = `
  const functions = Object.entries(require('./functions/lib/index.js'));
  const endpoints = Object.fromEntries(functions.map(([name, { __endpoint }]) => [name, __endpoint]));
  console.log(JSON.stringify({ endpoints, modulePaths: Object.keys(require.cache) }));
`;
const { endpoints, modulePaths } = JSON.parse(
  execFileSync(process.execPath, ['-e', INSPECTION_SCRIPT], { encoding: 'utf8' }),
);

test.each(['analyze', 'generate', 'catalog', 'allowance', 'entitlement'])(
  '%s declares its resources',
  name => {
    for (const option of [
      'availableMemoryMb',
      'cpu',
      'concurrency',
      'timeoutSeconds',
      'maxInstances',
    ]) {
      expect(endpoints[name][option]).toBeGreaterThan(0);
    }
  },
);

test.each(['analyze', 'generate'])('%s takes one request at a time', name => {
  expect(endpoints[name].concurrency).toBe(1);
});

test('loading the bundle imports no image or model library', () => {
  const imageLibraryPattern = /node_modules.(sharp|@litertjs|@tensorflow|@techstark|@vladmandic)/;
  expect(modulePaths.filter(modulePath => imageLibraryPattern.test(modulePath))).toEqual([]);
});

test('the bundle contains nothing from dev/ or test/', () => {
  const { sources } = JSON.parse(readFileSync('functions/lib/index.js.map', 'utf8'));
  expect(sources.filter(source => /\/(dev|test)\//.test(source))).toEqual([]);
});
