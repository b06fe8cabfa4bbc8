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
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['./jest.setup.js'],
  roots: ['src', 'preview'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${shipsUntranspiled.join('|')})/)`],
  moduleNameMapper: {
    ...Object.fromEntries(
      Object.entries(standIns).map(([name, file]) => [
        `^${name}$`,
        `<rootDir>/preview/standIns/${file}`,
      ]),
    ),
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};
