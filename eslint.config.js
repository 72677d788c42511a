const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const JEST_FILES = ['**/__tests__/**', 'test/**'];

// A directory of src/ may import its own layer and the layers listed before it.
const LAYERS = [
  ['domain'],
  ['utils', 'theme'],
  ['database', 'services'],
  ['stores'],
  ['hooks', 'components'],
  ['screens', 'navigation'],
];

const layerZones = LAYERS.slice(0, -1).map((layer, layerIndex) => ({
  target: layer.map(directory => `./src/${directory}`),
  from: LAYERS.slice(layerIndex + 1)
    .flat()
    .map(directory => `./src/${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage']),
  expoConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...JEST_FILES, 'e2e/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false, fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Metro loads images and lazily evaluated screens through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.webp$', 'Screen$'] },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: JEST_FILES,
    rules: {
      // Body data must not reach the device log.
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src'], from: ['./dev', './test'] },
            {
              target: './src/components/ui',
              from: ['./src/domain', './src/stores'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|zustand)' }] },
      ],
    },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
