import { readdirSync } from 'node:fs';

import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const featureZones = readdirSync('src/features').map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [`./${feature}`],
  message: 'Features navigate to each other by route name. Move shared code to src/shared.',
}));

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', '.cache', 'test-results', 'src/shared/api/schema.ts']),
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-sort/imports': 'error',
      'import-sort/exports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}', '{dev,benchmarks}/**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An adapter's asynchronous interface can have a synchronous implementation.
      '@typescript-eslint/require-await': 'off',
      // The libraries declare plain functions, such as `navigation.goBack`, in method syntax.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'src', from: ['dev', 'tests', 'e2e', 'benchmarks'] },
            { target: 'src/shared', from: ['src/features', 'src/app'] },
            { target: 'src/features', from: 'src/app' },
            { target: ['src/features', 'src/app'], from: 'src/shared/platform/native' },
            ...featureZones,
          ],
        },
      ],
    },
  },
);
