import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

/** What each folder of src/ may import. */
const LAYERS = {
  domain: [],
  platform: ['domain'],
  data: ['platform', 'domain'],
  sync: ['data', 'platform', 'domain'],
  i18n: ['domain'],
  ui: ['i18n', 'platform', 'domain'],
  features: ['sync', 'data', 'platform', 'domain', 'ui', 'i18n'],
};

const features = readdirSync(new URL('src/features', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((name) => `./${name}`),
    message: 'Imports run one way: shell → features → sync → data → platform → domain.',
  })),
  ...features.map((feature) => ({
    target: [
      './src/shell',
      ...features.filter((other) => other !== feature).map((other) => `./src/features/${other}`),
    ],
    from: `./src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Use another feature only through its index.',
  })),
  { target: './src', from: './surface', except: ['./protocol'] },
  { target: './src/domain', from: './surface' },
  { target: ['./surface', './server'], from: './src', except: ['./domain'] },
];

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**'];

export default defineConfig([
  globalIgnores(['dist', 'build', 'data', 'public', 'ios', 'android', '.expo']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // The type checker covers these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    settings: { 'import/resolver': { typescript: {} }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] }],
    },
  },
  {
    files: TESTS,
    rules: {
      // Finding a cycle means reading all that a file imports, and the source's own files are checked for them.
      'import/no-cycle': 'off',
      'import/no-restricted-paths': 'off',
      'no-restricted-imports': 'off',
      'no-restricted-properties': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
