const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** From top to bottom. A layer may import only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'context'],
  ['components'],
  ['theme'],
  ['platform'],
  ['services'],
  ['db'],
  ['domain'],
];

const NO_FRAMEWORK = {
  regex: '^(react|expo|@expo|@react-)',
  message: 'This layer must not depend on React or Expo.',
};
const NO_DEV_CODE = {
  regex: '^\\.{1,2}/(\\.\\./)*(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const NO_PLATFORM = {
  regex: '^\\..*/platform/',
  message: 'Only an entry point imports src/platform. Use AppDependencies.',
};
const EXTRA_RESTRICTIONS = {
  components: [
    {
      regex: '^(\\.\\./)+(db|services)/|^@react-navigation',
      message: 'Components must not depend on storage or navigation.',
    },
  ],
  services: [{ ...NO_FRAMEWORK, allowTypeImports: true }],
  db: [NO_FRAMEWORK],
  domain: [NO_FRAMEWORK],
};

function createLayerConfig(directory, layerIndex) {
  const upwardImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      regex: `^(\\.\\./)+${upperDirectory}/`,
      allowTypeImports: upperDirectory === 'navigation' && directory === 'screens',
      message: `src/${directory} must not import src/${upperDirectory}.`,
    }));
  const patterns = [
    NO_DEV_CODE,
    NO_PLATFORM,
    ...upwardImports,
    ...(EXTRA_RESTRICTIONS[directory] ?? []),
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [NO_DEV_CODE, NO_PLATFORM] },
      ],
      'no-restricted-globals': ['error', 'Buffer', 'document', 'window', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
        ...['toSorted', 'groupBy', 'fromAsync', 'formatRange', 'formatToParts'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'NewExpression[callee.name="Date"] > :matches(Literal[raw=/^["\']/], TemplateLiteral)',
          message: 'Date parses strings differently in Hermes. Use src/domain/dates.',
        },
      ],
    },
  },
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => createLayerConfig(directory, layerIndex)),
  ),
]);
