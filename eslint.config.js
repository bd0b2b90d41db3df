import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const DEVELOPMENT_DIRECTORIES = ['./dev', './test', './bench'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'artifacts', '.data', 'apps/client/android', 'apps/client/ios']),
  expoConfig,
  typescript.configs.strict,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc makes the same checks without parsing every dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      curly: 'error',
      'max-lines': ['error', { max: 400 }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './apps', from: DEVELOPMENT_DIRECTORIES },
            { target: './packages', from: ['./apps', ...DEVELOPMENT_DIRECTORIES] },
            { target: './apps/client', from: './apps/server' },
            { target: './apps/server', from: './apps/client' },
            { target: './apps/client/src/ui', from: './apps/client/src/features' },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/core/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    // A field builder's type is its yup chain; an annotation would repeat that chain.
    files: ['packages/core/src/api/fields.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['apps/client/**'],
    rules: {
      // Metro bundles every icon of the package's index.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
      ],
    },
  },
);
