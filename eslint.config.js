import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (files, regex, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const appLayers = ['navigation', 'screens', 'components', 'store', 'services', 'theme|strings'];
const deviceAndNetwork = 'axios|async-storage|expo-secure-store|expo-notifications|netinfo';

const appLayerRules = appLayers.map((layer, depth) => {
  const above = appLayers.slice(0, depth);
  const drawsScreens = depth < appLayers.indexOf('store');
  const folders = [
    ...above,
    ...(drawsScreens ? ['services(?!/device|/failure)'] : []),
    'server',
    'stand-in',
  ].join('|');
  return forbid(
    layer.split('|').map((folder) => `app/src/${folder}/**`),
    `\\.\\./(${folders})(/|$)${layer === 'services' ? '' : `|${deviceAndNetwork}`}`,
    'A layer imports only from the layers below it, and screens reach the server through the store.',
  );
});

export default typescript.config(
  { ignores: ['**/dist', '**/.expo', '.data', 'test-results', 'app/android', 'app/ios'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/test/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['app/*.js', 'app/build/**', 'app/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(['core/src/**'], '^(?!\\.|zod$|date-fns/|@date-fns/)|/(app|server|stand-in)/', 'core is pure.'),
  forbid(['server/src/**'], '\\.\\./(app|stand-in)/', 'The server depends on core alone.'),
  ...appLayerRules,
);
