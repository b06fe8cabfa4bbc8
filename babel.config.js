const isJest = process.env.NODE_ENV === 'test';

module.exports = {
  // Under Jest, classes stay plain props; looks are checked in the browser.
  presets: ['module:@react-native/babel-preset', ...(isJest ? [] : ['nativewind/babel'])],
  plugins: [
    ['inline-import', { extensions: ['.sql'] }],
    ...(isJest ? ['react-native-worklets/plugin'] : []),
  ],
};
