const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

/** Top to bottom. A layer imports from those below it, never from those above. */
const LAYERS = [
  ['test'],
  ['dev'],
  ['device'],
  ['app'],
  ['components/(?!ui/)[^/]+'],
  ['components/ui'],
  ['hooks', 'context'],
  ['lib'],
];

function above(folder) {
  const higher = LAYERS.slice(
    0,
    LAYERS.findIndex((layer) => layer.includes(folder)),
  ).flat();
  return {
    regex: `^(@/|(\\.\\./)+)(${higher.join('|')})(/|$)`,
    message: 'Imports run down the layers, never up.',
  };
}

const FRAMEWORKS = {
  regex: '^(@?react|@?expo|nativewind)([-/]|$)',
  message: 'Rules and data are plain TypeScript, with no React or Expo.',
};

function forbid(files, ...patterns) {
  return {
    files: [files],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', '{,dev/}{android,ios}']),
  expo,
  {
    // TypeScript checks these already, and they parse every imported library to do it.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid('dev/**', above('dev')),
  forbid('{index.ts,device/**}', above('device')),
  forbid('app/**', above('app')),
  forbid('components/**', above('components/(?!ui/)[^/]+')),
  forbid('components/ui/**', above('components/ui')),
  forbid('{hooks,context}/**', above('hooks')),
  forbid('lib/**', above('lib'), FRAMEWORKS),
  forbid('constants/**', above('lib'), FRAMEWORKS, {
    regex: '^@/lib/',
    allowTypeImports: true,
    message: 'Constants take only types from lib/.',
  }),
]);
