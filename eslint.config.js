const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes lacks this, so it would throw only on a phone.';

// The `lib` option in tsconfig.json excludes the other built-ins that Hermes lacks.
const phoneOnlyRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'Intl',
      'WebAssembly',
      'Worker',
      'document',
      'localStorage',
      'navigator',
      'window',
    ].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'fromAsync', 'transfer', 'throwIfAborted'].map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message: `Iterator helper. ${HERMES_MESSAGE}`,
    },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: 'src/ is written for the phone. The preview hands its stand-ins in from dev/.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'src/storage/migrations/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // TypeScript checks these, and the rules are slow because they parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['index.tsx', 'src/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: phoneOnlyRules },
]);
