import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/dev/testing/**', 'mobile/acceptance/**'];

const DEV_IMPORTS = { regex: '/dev/', message: 'The release must work without dev/.' };
const NATIVE_IMPORTS = { regex: '/gateways/native/', message: 'Only index.tsx chooses gateways.' };
const NON_HERMES_IMPORTS = {
  regex: '^(@kiem/common/instants|@date-fns/tz)',
  message: 'This module needs Intl options that Hermes may lack; use @kiem/common/dates.',
};
const NATIVE_MODAL_IMPORTS = {
  regex: '^react-native$',
  importNames: ['Alert', 'Modal'],
  message: 'A native modal draws above the lock screen; use Sheet.',
};
const VIEW_IMPORTS = {
  regex: '/(screens|components|navigation|hooks)/',
  message: 'Services, stores, gateways and the API client do not depend on the interface.',
};
const SERVICE_IMPORTS = {
  regex: '/(services|store|gateways|api)/(?!ApiError$)',
  allowTypeImports: true,
  message: 'Screens and components reach services through hooks.',
};
const DOSSIER_IMPORTS = {
  regex: '/(care|account|useServices)(/|$)',
  message: 'Extras never reads dossier data.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NATIVE_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictMobileImports(files, ...patterns) {
  return restrictImports(files, NON_HERMES_IMPORTS, NATIVE_MODAL_IMPORTS, ...patterns);
}

export default defineConfig(
  globalIgnores([
    'server/.venv/',
    '**/dist/',
    '**/.expo/',
    '.dev-data/',
    'common/src/generated/',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['server/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['{common,console,mobile}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['{console,mobile}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Metro evaluates a module at its first `require`, and the tools' configs are CommonJS.
    files: ['mobile/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['mobile/**/*.js'], languageOptions: { globals: globals.jest } },
  restrictImports(['console/src/**']),
  restrictMobileImports(['mobile/src/**']),
  restrictMobileImports(['mobile/src/{api,gateways,services,store}/**'], VIEW_IMPORTS),
  restrictMobileImports(['mobile/src/{components,screens}/**'], SERVICE_IMPORTS),
  restrictMobileImports(
    ['mobile/src/{content,screens/extras}/**'],
    SERVICE_IMPORTS,
    DOSSIER_IMPORTS,
  ),
);
