import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    env: {
      MODEL_DIRECTORY: path.join(import.meta.dirname, 'functions/models'),
      METADATA_SERVER_DETECTION: 'none',
    },
    // OpenCV's CommonJS export is a promise, which Vitest's interop proxy would await as the module.
    deps: { interopDefault: false },
    // The worker thread loads TypeScript outside Vitest's own transform.
    execArgv: ['--require', 'tsx/cjs'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // One shared worker loads the models once for all test files.
    fileParallelism: false,
    isolate: false,
    projects: ['functions', 'emulator', 'browser'].map(name => ({
      extends: true,
      test: { name, include: [`test/${name}/**/*.test.ts`] },
    })),
  },
});
