import { builtinModules } from 'node:module';
import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NATIVE_ONLY = [
  '@notifee/',
  '@react-native-documents/',
  '@react-native-firebase/',
  '@react-native-community/datetimepicker',
  'react-native-(background-(actions|timer)|gifted-charts|image-picker|incall-manager|linear-gradient)',
  'react-native-(localize|maps|modal-datetime-picker|share|sound|view-shot)',
];

const folder = (names, message) => ({ regex: `^\\..*/(${names})(/|$)`, message });

const noTooling = folder('dev|test|__tests__|bench', 'Shipped code does not import dev or test code.');
const noServer = { regex: '(^\\..*/|^@kettlehour/)backend(/|$)', message: 'The app and the server share only rules.' };
const noApp = { regex: '(^\\..*/|^@kettlehour/)mobile(/|$)', message: 'The app and the server share only rules.' };
const noAdapters = folder('native', 'Only entry points import native adapters.');
const noNativeLibraries = { regex: `^(${NATIVE_ONLY.join('|')})`, message: 'Use the service that the entry hands in.' };
const onlyBelow = (layers) => folder(layers, 'Import only from the layers below this one.');

const restrict = (files, ...patterns) => ({
  files,
  ignores: ['**/__tests__/**', 'mobile/dev/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [noTooling, ...patterns] }] },
});
const restrictApp = (files, ...patterns) => restrict(files, noServer, noAdapters, noNativeLibraries, ...patterns);

const forbid = (files, message, selectors) => ({
  files,
  rules: { 'no-restricted-syntax': ['error', ...selectors.map((selector) => ({ selector, message }))] },
});

const PURE = 'Rules are pure: time, ids and data arrive as arguments.';

const notOnPhones = { message: 'Node and browsers have this, but Hermes on a phone may not.' };
const membersOf = (object, properties) => properties.map((property) => ({ object, property, ...notOnPhones }));
const HERMES_GAPS = {
  'no-restricted-globals': [
    'error',
    ...['BroadcastChannel', 'FinalizationRegistry', 'Iterator', 'ReadableStream', 'TextDecoder', 'WebAssembly']
      .concat('crypto', 'localStorage', 'navigator', 'sessionStorage', 'structuredClone')
      .map((name) => ({ name, ...notOnPhones })),
  ],
  'no-restricted-properties': [
    'error',
    ...['formatRange', 'formatToParts', 'toReversed', 'toSorted', 'toSpliced', 'with']
      .concat('isDisjointFrom', 'isSubsetOf', 'isSupersetOf', 'symmetricDifference')
      .map((property) => ({ property, ...notOnPhones })),
    ...membersOf('Intl', ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules']),
    ...membersOf('Intl', ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']),
    ...membersOf('Array', ['fromAsync']),
    ...membersOf('Map', ['groupBy']),
    ...membersOf('Object', ['groupBy']),
    ...membersOf('Promise', ['try', 'withResolvers']),
    ...membersOf('AbortSignal', ['any', 'timeout']),
  ],
};

const ROLES = ['auth', 'member', 'coach', 'admin'];

export default [
  { ignores: ['**/dist/', 'mobile/{android,ios,vendor}/', '**/test-results/', '**/playwright-report/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{backend,bench,dev,test}/**/*.js', '**/__tests__/**/*.js', 'mobile/*.*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev/browser,test/e2e,bench}/**/*.js', 'test/support/browser.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/__tests__/**/*.js', 'mobile/jest.setup.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**/*.js', '{dev/browser,bench/bare}/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: globals['shared-node-browser'], parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },

  { files: ['{mobile,rules/src}/**/*.js'], ignores: ['**/__tests__/**', 'mobile/*.*.js'], rules: HERMES_GAPS },
  {
    files: ['mobile/src/services/native/*.js'],
    languageOptions: { globals: { process: 'readonly', require: 'readonly' } },
  },

  restrict(['rules/src/**/*.js'], noApp, noServer, {
    regex: `^(node:|react|uuid|axios|pg|express|socket\\.io|(${builtinModules.join('|')})$)`,
    message: PURE,
  }),
  forbid(['rules/src/**/*.js'], PURE, [
    'MemberExpression[object.name=/^(Date|moment)$/][property.name="now"]',
    'MemberExpression[object.name="Math"][property.name="random"]',
    'MemberExpression[property.name=/^(fromNow|toNow|guess)$/]',
    ':matches(NewExpression, CallExpression)[callee.name=/^(Date|moment)$/][arguments.length=0]',
    'CallExpression[callee.object.name="moment"][callee.property.name="utc"][arguments.length=0]',
    'CallExpression[callee.object.name="moment"][callee.property.name="tz"][arguments.length<2]',
  ]),

  restrict(['backend/**/*.js'], noApp),
  restrict(['backend/routes/**/*.js'], noApp, folder('queries|services', 'Routes call controllers.')),
  restrict(['backend/controllers/**/*.js'], noApp, onlyBelow('routes|jobs'), {
    regex: '^\\./|/controllers/',
    message: 'What controllers share belongs in services/.',
  }),
  restrict(['backend/jobs/**/*.js'], noApp, onlyBelow('routes|controllers|middleware')),
  restrict(['backend/{services,mail,pages}/**/*.js'], noApp, onlyBelow('routes|jobs|controllers|middleware')),
  restrict(['backend/database/**/*.js'], noApp, onlyBelow('routes|jobs|controllers|middleware|services')),
  {
    ...forbid(['backend/**/*.js'], 'SQL lives in database/.', [
      'TaggedTemplateExpression[tag.name!="html"]',
      'CallExpression[callee.property.name="query"]',
    ]),
    ignores: ['backend/database/**', 'backend/__tests__/**'],
  },
  forbid(['backend/database/**/*.js'], 'Time zones come from the rules: pass an instant, or use localTime.', [
    'TemplateElement[value.raw=/at time zone|date_trunc|timezone\\(/i]',
  ]),

  restrictApp(['mobile/**/*.js']),
  restrict(['mobile/index.js', 'mobile/src/services/native/**/*.js'], noServer),
  restrictApp(['mobile/screens/**/*.js'], onlyBelow('navigation|api'), {
    regex: `^(\\.\\./)+(screens/)?(${ROLES.join('|')})/`,
    message: 'Common parts serve every role.',
  }),
  ...ROLES.map((role) =>
    restrictApp([`mobile/screens/${role}/**/*.js`], onlyBelow('navigation|api'), {
      regex: `^(\\.\\./)+(screens/)?(${ROLES.filter((other) => other !== role).join('|')})/`,
      message: 'Roles share through screens/common.',
    }),
  ),
  restrictApp(
    ['mobile/components/**/*.js'],
    folder('navigation|screens|hooks|stores(?!/messages$)|api', 'Components fetch nothing.'),
  ),
  restrictApp(['mobile/src/hooks/**/*.js'], onlyBelow('navigation|screens|components')),
  {
    ...restrictApp(
      ['mobile/src/{services,theme,i18n,utils}/**/*.js'],
      onlyBelow('navigation|screens|hooks|components'),
    ),
    ignores: ['mobile/src/services/native/**'],
  },
  restrictApp(['mobile/src/stores/**/*.js'], onlyBelow('navigation|screens|hooks|components|services')),
  restrictApp(['mobile/src/api/**/*.js'], onlyBelow('navigation|screens|hooks|components|services|stores')),
  {
    files: ['mobile/{components,screens,navigation}/**/*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours live in the theme.' },
      ],
    },
  },
];
