const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV_IMPORTS = ['@dev/*', '@test/*'];
const SERVER_IMPORTS = ['@functions/*', '@scripts/*', 'firebase-admin', 'firebase-admin/*'];
const UI_IMPORTS = ['@/app/*', '@/components/*', '@/hooks/*'];
const HEADLESS_IMPORTS = ['@/car/*', '@/reminders/*'];
const IO_IMPORTS = ['node:*', 'firebase', 'firebase/*', 'firebase-*', 'expo-*', 'react', 'react-*'];

const LETTER = '/[A-Za-z\\u0900-\\u0AFF]/';
const TEXT_NAME = '/^(message|description|placeholder|text|suffix)$|(label|title|hint)$/i';
const TEXT_ATTRIBUTE = `JSXAttribute[name.name=${TEXT_NAME}][name.name!=enterKeyHint]`;
const WORDS = `:matches(Literal[value=type(string)][value=${LETTER}], TemplateLiteral:has(> TemplateElement[value.raw=${LETTER}]))`;

/** The nodes whose direct string child, or either branch of a condition, a user reads. */
const UI_TEXT_PARENTS = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  TEXT_ATTRIBUTE,
  `${TEXT_ATTRIBUTE} > JSXExpressionContainer`,
  `JSXAttribute Property[key.name=${TEXT_NAME}]`,
  'CallExpression[callee.name=/^show.+Toast$/]',
];

const LITERAL_UI_TEXT = [
  `JSXText[value=${LETTER}]`,
  ...UI_TEXT_PARENTS.flatMap((parent) => [
    `${parent} > ${WORDS}`,
    `${parent} > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  ]),
].map((selector) => ({ selector, message: 'UI text must come from the tables in src/locales.' }));

/** Parent-relative imports are rejected everywhere, so the alias patterns cover every import. */
function restrictImports(files, forbiddenImports) {
  const patterns = [{ group: ['../*'], message: 'Use a path alias from tsconfig.json.' }];
  if (forbiddenImports.length > 0) {
    patterns.push({
      group: forbiddenImports,
      message: 'This import points against the layer order in docs/architecture.md.',
    });
  }
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictAppImports(files, forbiddenImports) {
  return restrictImports(files, [...DEV_IMPORTS, ...SERVER_IMPORTS, ...forbiddenImports]);
}

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // tsc reports the same errors in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      'max-lines': ['error', { max: 250 }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-syntax': ['error', ...LITERAL_UI_TEXT] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  restrictImports(['test/**/*.{ts,tsx}'], []),
  restrictImports(['dev/**/*.{ts,tsx}'], ['@test/*']),
  restrictImports(['scripts/**', 'plugins/**', 'modules/**', 'app.config.ts'], DEV_IMPORTS),
  restrictImports(['functions/**'], [...DEV_IMPORTS, '@/*', '@scripts/*']),
  restrictAppImports(['domain/**'], ['@/*', ...IO_IMPORTS]),
  restrictAppImports(['index.ts', 'src/**'], []),
  restrictAppImports(['src/{components,hooks}/**'], ['@/app/*']),
  restrictAppImports(['src/{car,reminders}/**'], UI_IMPORTS),
  restrictAppImports(['src/store/**'], [...UI_IMPORTS, ...HEADLESS_IMPORTS]),
  restrictAppImports(
    ['src/{lib,utils,constants,locales}/**'],
    [...UI_IMPORTS, ...HEADLESS_IMPORTS, '@/store/*'],
  ),
]);
