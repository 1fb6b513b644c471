const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'stores', 'services', 'report', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
  message: `Imports point one way: ${LAYERS.join(' -> ')}.`,
}));

const releaseZone = {
  target: ['./src', './modules', './index.tsx'],
  from: ['./dev', './test', './e2e', './benchmarks', './scripts'],
  message: 'Release code must not import development code.',
};

module.exports = defineConfig([
  { ignores: ['dist/', 'output/', '**/.expo/', '**/*.gen.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // React Navigation's global route types are declared as an empty interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/{domain,report}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', '@expo/*'] }],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
