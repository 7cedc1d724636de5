const { readdirSync } = require('node:fs');
const javascript = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'features', 'components', 'state', 'theme', 'logic', 'services'],
  screens: ['features', 'components', 'state', 'theme', 'logic', 'schemas', 'services'],
  features: ['components', 'state', 'theme', 'logic', 'schemas', 'services'],
  components: ['theme', 'logic', 'schemas'],
  state: ['storage', 'logic', 'schemas', 'services'],
  storage: ['logic', 'schemas', 'services'],
  theme: ['logic', 'schemas'],
  logic: ['schemas'],
  platform: ['services', 'schemas'],
  services: ['schemas'],
  schemas: [],
};

const NATIVE_ONLY_IMPORTS = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-documents/*',
    '@react-native-ml-kit/*',
    'react-native-bootsplash',
    'react-native-haptic-feedback',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-sound',
    'react-native-view-shot',
    'react-native-vision-camera',
  ],
  message: 'Only src/platform imports a native-only library. Use its service interface.',
};

const SOURCE_IMPORTS = [
  { regex: '(^|/)(dev|tests|benchmarks)/', message: 'src/ must not import development code.' },
  {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Import the single module: the package index adds megabytes to the bundle.',
  },
  {
    regex: '^\\.\\./(?!(\\.\\./)*(assets/|package\\.json))',
    message: 'Use the @/ alias outside the current directory, so the import direction is checked.',
  },
];

function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORTS, ...patterns] }] },
  };
}

function getLayerRestrictions(layer) {
  const allowedLayers = [layer, ...ALLOWED_IMPORTS[layer]];
  const directionRestriction = {
    regex: `^@/(?!(${allowedLayers.join('|')})(/|$))`,
    message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
  };
  return layer === 'platform'
    ? [directionRestriction]
    : [directionRestriction, NATIVE_ONLY_IMPORTS];
}

const layerConfigs = Object.keys(ALLOWED_IMPORTS).map((layer) =>
  restrictImports(`src/${layer}/**`, getLayerRestrictions(layer)),
);

const featureConfigs = readdirSync(`${__dirname}/src/features`).map((feature) =>
  restrictImports(`src/features/${feature}/**`, [
    ...getLayerRestrictions('features'),
    {
      regex: `^@/features/(?!${feature}/)`,
      message: 'Features do not import each other. Compose them in a screen.',
    },
  ]),
);

const HERMES_MESSAGE = 'Hermes does not implement this API, although Node and Chromium do.';

module.exports = defineConfig(
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/', 'playwright-report/'] },
  javascript.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: false, process: false } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network calls.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/{components,features,screens,navigation}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
  restrictImports('src/*.tsx', [
    NATIVE_ONLY_IMPORTS,
    { regex: 'platform/', message: 'Only index.js imports src/platform.' },
  ]),
  layerConfigs,
  featureConfigs,
);
