const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const playwright = require('eslint-plugin-playwright');
const testingLibrary = require('eslint-plugin-testing-library');

const APP_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];

// A layer may import only its own and those listed after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['stores'],
  ['api', 'storage', 'platform'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(name => `./src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(name => `./src/${name}`),
}));

// Navigation is the top layer, but the UI layers may import its route types.
const UI_LAYERS = ['screens', 'components', 'hooks'];
const navigationZones = LAYERS.flat().map(name => ({
  target: `./src/${name}`,
  from: './src/navigation',
  except: UI_LAYERS.includes(name) ? ['./routes.ts'] : [],
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';

const missingInHermes = [
  ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
  ),
  ...['toSorted', 'groupBy'].map(property => ({
    property,
    message: HERMES_MESSAGE,
  })),
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/build', '**/.expo', 'coverage']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...APP_FILES, '{dev,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: APP_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...navigationZones,
            { target: ['./src', './App.tsx', './index.ts'], from: './dev' },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message: 'React Native renders a string only inside a Text.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Add the icon to src/components/icons.ts.',
        },
        { name: 'zod', message: 'zod/v3 is a fifth of the bytecode.' },
      ],
    },
  },
  {
    files: ['__tests__/**/*.{ts,tsx}'],
    extends: [
      jest.configs['flat/recommended'],
      testingLibrary.configs['flat/react'],
    ],
  },
  {
    files: ['e2e/**/*.ts'],
    extends: [playwright.configs['flat/recommended']],
  },
]);
