/* eslint-env jest */
require('react-native-gesture-handler/jestSetup');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('./global.css', () => ({}));

const { Image, Linking } = require('react-native');
const { coreModules } = require('./preview/standIns/coreModules');

Object.assign(Image, coreModules.Image);
Object.assign(Linking, coreModules.Linking);
