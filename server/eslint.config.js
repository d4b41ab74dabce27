import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

// A layer imports only from the layers after it.
const LAYERS = ['web', 'modules', 'access', 'formats', 'adapters', 'http', 'database'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
}));

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node, ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [{ target: 'src', from: ['dev', 'test', 'benchmarks'] }, ...layerZones],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^\\.\\./.*queries\\.js$', message: 'Call the other module’s service.' },
          ],
        },
      ],
    },
  },
  { files: ['src/web/assets/**'], languageOptions: { globals: globals.browser } },
];
