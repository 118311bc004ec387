const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'e2e/**', 'dev/jest/**'];
const PURE_SERVICES = ['domain', 'alignment', 'units', 'utils'];

const RESTRICTED_MODULES = [
  { name: 'three', allowTypeImports: true, message: 'A value import puts a second copy of three in native bundles.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import 'lucide-react-native/icons/<name>': the package index bundles every icon.",
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use useDialog.' },
  {
    name: 'expo-file-system',
    allowImportNames: ['Directory', 'File', 'FileHandle', 'FileMode', 'Paths'],
    allowTypeImports: true,
    message: 'The legacy functions throw at run time.',
  },
];

function restrictImports(patterns) {
  return ['error', { paths: RESTRICTED_MODULES, patterns }];
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'simple-import-sort/imports': 'error', eqeqeq: 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['Frontend/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': restrictImports([]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './Frontend', from: ['./dev', './e2e'] },
            { target: './Frontend/components', from: './Frontend/app' },
            { target: './Frontend/hooks', from: ['./Frontend/app', './Frontend/components'] },
            { target: './Frontend/services', from: ['./Frontend/app', './Frontend/components', './Frontend/hooks'] },
            { target: './Frontend/services/domain', from: './Frontend/services', except: ['./domain'] },
            {
              target: PURE_SERVICES.map((name) => `./Frontend/services/${name}`),
              from: './Frontend/services',
              except: PURE_SERVICES.map((name) => `./${name}`),
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'document', 'fetch', 'window'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|toArray|take|drop)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers: spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: ['Frontend/services/**/*.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': restrictImports([{ regex: '^react$' }]) },
  },
  {
    files: PURE_SERVICES.map((name) => `Frontend/services/${name}/**/*.ts`),
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': restrictImports([{ regex: '^@?(react|expo)' }]) },
  },
]);
