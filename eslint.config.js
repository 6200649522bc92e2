const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}', '**/fixtures/**'];
const layers = ['app', 'components', 'contexts', 'lib'];
const nativeModules = ['react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const noReact = { group: ['react', 'react-dom'], message: 'lib holds no React.' };

module.exports = defineConfig([
  { ignores: ['dist*', '.expo', 'bench/.build', 'test-results', 'playwright-report'] },
  expo,
  {
    files: layers.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: layers.slice(1).map((target, i) => ({
            target,
            from: layers.slice(0, i + 1),
            message: `Imports run one way: ${layers.join(' → ')}.`,
          })),
        },
      ],
    },
  },
  // The benchmark writes one module before it bundles.
  { files: ['bench/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['/\\.build/'] }] } },
  { files: ['lib/platform/**'], rules: forbid(noReact) },
  {
    files: ['lib/**'],
    ignores: ['lib/platform/**'],
    rules: forbid(noReact, {
      group: [...nativeModules, '**/platform/*'],
      message: 'Only lib/platform touches the device; pass in what it provides.',
    }),
  },
]);
