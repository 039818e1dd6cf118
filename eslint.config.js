import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['**/*.spec.ts', '**/testing/**', 'e2e/**', 'bench/**', '*.config.ts'];

/** Imports run one way: see docs/code.md. */
const forbidImports = (folder, siblings) => ({
  files: [`src/${folder}/**/*.ts`],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: ['@angular/*', '@ionic/*', ...['app', ...siblings].map((sibling) => `../${sibling}/*`)] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['.angular', 'android', 'dist', 'ios', 'test-results', 'www']),
  { files: ['**/*.{ts,js}'], extends: [js.configs.recommended, ts.configs.strict] },
  {
    files: ['src/**/*.ts', 'scripts/**/*.ts'],
    ignores: TESTS,
    extends: [ts.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['src/app/**/*.ts'], extends: [angular.configs.tsRecommended], processor: angular.processInlineTemplates },
  {
    files: ['src/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
  },
  forbidImports('sim', ['auth', 'plot', 'storage']),
  forbidImports('auth', ['sim', 'plot', 'storage']),
  forbidImports('plot', ['auth', 'storage']),
  forbidImports('storage', ['auth', 'plot']),
  {
    files: ['src/sim/**/*.ts'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'Date', 'performance', 'setTimeout'] },
  },
);
