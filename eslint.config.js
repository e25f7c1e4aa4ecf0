import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** The app's layers, outermost first. Each may import only those after it. */
const LAYERS = [['app'], ['components'], ['hooks'], ['services'], ['storage', 'device', 'api'], ['state']];

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

// Tests run on Node, which has all of these, so only lint can tell that a phone does not.
const NOT_ON_HERMES = [
  'toSorted',
  'groupBy',
  'withResolvers',
  'fromAsync',
  'isWellFormed',
  'union',
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
];

export default defineConfig([
  globalIgnores(['dist', 'test-results', 'mobile/{ios,android,.expo}']),
  expo,
  {
    rules: {
      curly: 'error',
      // tsc checks these on the source, and knows the path alias and the platform files.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['core/src/**', 'mobile/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${NOT_ON_HERMES.join('|')})$/]:not([object.type='CallExpression'][property.name='groupBy'])`,
          message: 'Hermes does not have this.',
        },
      ],
    },
  },
  forbid(
    ['core/src/**'],
    ['node:*', 'react*', 'expo*', '@/*', '**/server/**', '**/mobile/**'],
    'Core is pure.',
  ),
  forbid(['server/src/**'], ['@/*', '**/mobile/**'], 'The server imports only core.'),
  ...LAYERS.map((layer, index) => {
    const above = LAYERS.slice(0, index).flat();
    const skipped = index < LAYERS.findIndex(([name]) => name === 'services') ? ['storage', 'api'] : [];
    const group = [...above, ...skipped].map((name) => `@/${name}/*`);
    return forbid(
      layer.map((name) => `mobile/src/${name}/**`),
      group,
      'Imports run one way, and data goes through services.',
    );
  }),
]);
