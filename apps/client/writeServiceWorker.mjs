// Runs after the web export. The worker stores the app's files, so that a reload opens the app without a network.
import path from 'node:path';
import { generateSW } from 'workbox-build';

const outputDirectory = path.join(import.meta.dirname, 'dist');

const { warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // Fonts are exported under assets/**/node_modules, which is ignored by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  swDest: path.join(outputDirectory, 'service-worker.js'),
  navigateFallback: 'index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

if (warnings.length > 0) {
  throw new Error(warnings.join('\n'));
}
