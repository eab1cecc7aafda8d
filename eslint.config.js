const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

// A directory may import from its own layer and from the layers listed after it.
const APP_LAYERS = [
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/store', 'src/services'],
  ['src/domain'],
  ['contract'],
];
const FUNCTIONS_LAYERS = [
  ['http'],
  ['generation', 'analysis', 'allowance', 'entitlement'],
  ['rendering', 'safety', 'wardrobe'],
  ['vision', 'catalog'],
  ['imaging'],
].map(layer => layer.map(directory => `functions/src/${directory}`));

function createLayerZones(layers) {
  return layers.slice(1).map((layer, index) => ({
    target: layer,
    from: layers.slice(0, index + 1).flat(),
    message: 'A layer imports only from the layers below it.',
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones(APP_LAYERS),
  ...createLayerZones(FUNCTIONS_LAYERS),
  {
    target: ['index.ts', 'App.tsx', 'src', 'contract', 'modules', 'functions/src'],
    from: ['dev', 'test', 'benchmarks'],
    message: 'Release code does not import development code.',
  },
  { target: ['src', 'contract'], from: 'functions', message: 'Share code through contract/.' },
  { target: 'functions/src', from: 'src', message: 'Share code through contract/.' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/lib',
    '**/.expo',
    'android',
    'ios',
    'functions/models',
    'benchmarks/output',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Metro resolves image assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp)$'] }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['test/**', '**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  prettierConfig,
  { rules: { curly: ['error', 'multi-line'] } },
]);
