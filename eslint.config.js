const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/__tests__/**'];

/** What each shipped folder may import besides itself. Imports run one way, towards core. */
const LAYERS = {
  bootstrap: ['navigation', 'components', 'domains', 'services', 'storage', 'constants', 'core'],
  navigation: ['screens', 'components', 'domains', 'constants', 'core'],
  screens: ['navigation', 'components', 'domains', 'constants', 'core'],
  components: ['constants', 'core', 'assets'],
  domains: ['services', 'storage', 'constants', 'core', 'assets'],
  services: ['storage', 'core'],
  storage: ['core'],
  constants: [],
  functions: ['constants', 'core'],
  core: [],
};

/** A server folder may import only those before it. */
const SERVER_FOLDERS = [
  'platform',
  'chat',
  'notices',
  'matches',
  'matching',
  'slots',
  'venues',
  'games',
  'ratings',
  'safety',
  'company',
  'offices',
  'overview',
  'account',
  'signIn',
  'profile',
  'location',
  'diagnostics',
  'web',
];

function forbiddenImportsOf(layer) {
  const allowed = [layer, ...LAYERS[layer]];
  const patterns = [
    { regex: '^\\.\\./', message: 'Import other folders through @/.' },
    { regex: `^@/(?!(${allowed.join('|')})/)`, message: `${layer} may import ${allowed}.` },
  ];
  if (layer !== 'services') {
    patterns.push({ regex: '^@?firebase(/|$)', message: 'Only services/ talks to Firebase.' });
  }
  if (layer !== 'functions') {
    patterns.push({ regex: '^(node:|firebase-)', message: 'This code also runs on a phone.' });
  }
  if (layer === 'core' || layer === 'functions') {
    patterns.push({ regex: '^@?(react|expo)', message: 'This code also runs on the server.' });
  }
  return patterns;
}

function forbidImports(folder, patterns) {
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function importRulesOfServerFolder(folder, index) {
  const allowed = SERVER_FOLDERS.slice(0, index + 1);
  return forbidImports(`functions/src/${folder}`, [
    ...forbiddenImportsOf('functions'),
    {
      regex: `^@/functions/src/(?!(${allowed.join('|')})/)`,
      message: `${folder} may import ${allowed}.`,
    },
  ]);
}

module.exports = defineConfig([
  globalIgnores(['dist', 'functions/lib', 'dev/.emulators', '**/.expo']),
  expo,
  {
    // TypeScript checks these already, in a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-empty': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'max-lines': ['error', 250],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  ...Object.keys(LAYERS).map((layer) => forbidImports(layer, forbiddenImportsOf(layer))),
  ...SERVER_FOLDERS.map(importRulesOfServerFolder),
  {
    // Node and Chromium have these, so no test would notice.
    files: Object.keys(LAYERS).map((layer) => `${layer}/**`),
    ignores: [...TESTS, 'functions/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[property.name=/^(toSorted|fromAsync)$/]',
          'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
        ].map((selector) => ({ selector, message: 'Hermes can’t be relied on to have this.' })),
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core is given the time.' },
        { object: 'Math', property: 'random', message: 'core is given its randomness.' },
      ],
    },
  },
  {
    files: TESTS,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
