import js from '@eslint/js';
import angular from 'angular-eslint';
import playwright from 'eslint-plugin-playwright';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['**/*.spec.ts', '**/testing/**', 'e2e/**', 'integration/**', 'bench/**', '*.config.ts'];

/** Imports run one way: see docs/code.md. A folder gets the packages named here, and no others. */
const restrictImports = (folder, { siblings = [], packages = [] }) => {
  const others = ['app', 'auth', 'plot', 'sim', 'storage'].filter((name) => ![folder, ...siblings].includes(name));
  const patterns = [
    { regex: `^(\\.\\./)+(${others.join('|')})/`, message: `src/${folder} may not use that folder.` },
    { regex: `^(?!${['\\.', ...packages].join('|')})`, message: `src/${folder} may not use that package.` },
  ];
  return {
    files: [`src/${folder}/**/*.ts`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
};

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
  {
    files: ['e2e/**/*.ts', 'integration/**/*.ts'],
    plugins: { playwright },
    rules: {
      'playwright/missing-playwright-await': 'error',
      'playwright/no-wait-for-timeout': 'error',
      'playwright/prefer-web-first-assertions': 'error',
      'playwright/valid-expect': 'error',
    },
  },
  restrictImports('sim', {}),
  restrictImports('plot', { siblings: ['sim'] }),
  restrictImports('storage', { siblings: ['sim'], packages: ['dexie$', '@capacitor/preferences$'] }),
  restrictImports('auth', { packages: ['@supabase/supabase-js$'] }),
  {
    // The engine has the language and nothing else: no name of a browser or of Node is defined for it.
    files: ['src/sim/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { lib: ['es2022'] } },
    rules: {
      'no-undef': 'error',
      'no-restricted-globals': ['error', 'Date', 'globalThis'],
      'no-restricted-syntax': ['error', 'ImportExpression'],
    },
  },
);
