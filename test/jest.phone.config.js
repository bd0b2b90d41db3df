import { createRequire } from 'node:module';
import path from 'node:path';
import { WORKER_COUNT } from './support/workerCount.js';

const require = createRequire(import.meta.url);
const rootDir = path.join(import.meta.dirname, '..');

// These packages ship untranspiled source or ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@10play',
  'burnt',
  'lucide-react-native',
  'standard-navigation',
  'thumbhash',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    presets: ['babel-preset-expo'],
    configFile: false,
    caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
  };
  const { '\\.[jt]sx?$': scriptTransform, ...assetTransforms } = preset.transform;
  return {
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/apps/client/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/{apps/client/src,test/acceptance,test/phone}/**/*.test.ts?(x)'],
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    moduleNameMapper: preset.moduleNameMapper,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...assetTransforms, '\\.m?[jt]sx?$': [scriptTransform[0], babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    testEnvironment: '<rootDir>/test/support/phone/environment.js',
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.ts'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: WORKER_COUNT,
  testTimeout: 90_000,
};
