import { WORKER_COUNT } from './support/workerCount.js';

export default {
  displayName: 'server',
  rootDir: '..',
  roots: ['<rootDir>/apps/server', '<rootDir>/packages', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/acceptance/', '<rootDir>/test/phone/'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'], configFile: false, babelrc: false }] },
  maxWorkers: WORKER_COUNT,
  testTimeout: 60_000,
};
