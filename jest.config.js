const standIns = require('./preview/standIns/modules.json');

const shipsUntranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'nativewind',
  'nanoid',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'preview'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${shipsUntranspiled.join('|')})/)`],
  moduleNameMapper: Object.fromEntries(
    Object.entries(standIns).map(([name, file]) => [
      `^${name}$`,
      `<rootDir>/preview/standIns/${file}`,
    ]),
  ),
};
