const { borderRadius, spacing } = require('tailwindcss/defaultTheme');
const palette = require('./src/components/theme/palette.json');

// Only text stays in rem, so a browser's text size acts as a phone's does.
const inPixels = scale =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
  );

module.exports = {
  presets: [require('nativewind/preset')],
  content: ['./src/**/*.tsx'],
  theme: {
    spacing: inPixels(spacing),
    borderRadius: inPixels(borderRadius),
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palette.light).map(name => [name, `var(--${name})`])),
    },
  },
};
