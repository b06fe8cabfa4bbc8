const SLICES = ['settings', 'tracking', 'builder', 'documents', 'quotes', 'catalog', 'company'];

// Every import points down this list.
const LAYERS = [
  'preview',
  'src/app',
  ...SLICES.map(slice => `src/features/${slice}`),
  'src/components',
  'src/infrastructure',
  'src/domain',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `./${above}`),
  message: 'Imports point down the list of layers.',
}));

const importsPastTheDoor = SLICES.map(slice => ({
  target: [
    './src/app',
    ...SLICES.filter(other => other !== slice).map(other => `./src/features/${other}`),
  ],
  from: `./src/features/${slice}`,
  except: ['./index.ts'],
  message: 'A slice is reached through its index.ts.',
}));

const outwardImports = SLICES.map(slice => ({
  target: ['domain', 'application'].map(folder => `./src/features/${slice}/${folder}`),
  from: ['infrastructure', 'hooks', 'components', 'screens'].map(
    folder => `./src/features/${slice}/${folder}`,
  ),
  message: 'Rules and use cases know nothing of adapters or screens.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', 'test-results', 'src/infrastructure/database/migrations'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.mjs'] } },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/ignore': ['node_modules'],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['**/tests/**'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          { zones: [...upwardImports, ...importsPastTheDoor, ...outwardImports] },
        ],
      },
    },
    { files: ['tools/**', 'tests/**', '*.config.*'], env: { node: true } },
  ],
};
