import path from 'node:path';
import type { InlineConfig } from 'vite';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');

/** The `.web` extensions select the UI libraries' own web builds. The app has no such file. */
const EXTENSIONS = ['.web.mjs', '.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const GLOBALS = { __DEV__: 'true', global: 'globalThis', 'process.env.NODE_ENV': '"development"', 'process.env': '{}' };

/** The Vite configuration of the browser preview. It forwards `/api` to the server at `serverUrl`. */
export function createPreviewConfig(serverUrl: string): InlineConfig {
  const root = path.join(MOBILE_DIRECTORY, 'dev/preview');
  return {
    configFile: false,
    root,
    mode: 'development',
    logLevel: 'error',
    publicDir: path.join(MOBILE_DIRECTORY, 'assets'),
    cacheDir: path.join(MOBILE_DIRECTORY, '.cache/vite'),
    define: GLOBALS,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define: GLOBALS } } },
    build: { minify: false, reportCompressedSize: false, rolldownOptions: { input: path.join(root, 'phone.html') } },
    server: { proxy: { '/api/': { target: serverUrl, ws: true, rewrite: (url) => url.slice('/api'.length) } } },
  };
}
