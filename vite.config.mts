import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { sqlAsText, standInAliases } from './preview/bundling.mjs';
import { phoneServices } from './preview/server/phoneServices';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

/** Without this a swiped row's animation never follows its gesture. */
const worklets: Plugin = {
  name: 'worklets',
  transform: async (code, id) => {
    if (!id.includes('ReanimatedSwipeable')) {
      return null;
    }
    const plugins = ['react-native-worklets/plugin'];
    const options = { filename: id, configFile: false, babelrc: false, plugins };
    return (await transformAsync(code, options))?.code;
  },
};

export default defineConfig({
  root: 'preview',
  plugins: [sqlAsText, worklets, phoneServices()],
  define: { __DEV__: 'false', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss()] } },
  resolve: {
    alias: [...standInAliases, { find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...EXTENSIONS.map(ending => `.web${ending}`), ...EXTENSIONS],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, pluginTimings: false },
      output: { keepNames: true },
    },
  },
  preview: { host: '127.0.0.1', port: Number(process.env.PORT ?? 5173), strictPort: true },
});
