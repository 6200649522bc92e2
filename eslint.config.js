const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}', '**/fixtures/**'];
const layers = ['app', 'components', 'contexts', 'lib'];
// Each rank may import from those after it. Folders of one rank may not import each other.
const componentFolders = [['saved', 'examples'], ['editor', 'results', 'settings'], 'plot', 'ui'];
const libFolders = [
  'storage',
  'report',
  'plot/scenes',
  'phase',
  'plot/curves',
  'plot/view',
  'analysis',
  'problem',
  'solver',
  'codegen',
  'expression',
  'i18n',
];
const resultViews = [['graph', 'phase', 'table']];
const nativeModules = ['react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*'];

function oneWay(parent, order) {
  const ranks = order.map((rank) => [rank].flat());
  const message = `Imports run one way: ${ranks.map((rank) => rank.join(', ')).join(' → ')}.`;
  return ranks.flatMap((rank, i) =>
    rank.flatMap((folder) =>
      ranks
        .slice(0, i + 1)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => ({ target: `${parent}/${folder}`, from: `${parent}/${other}`, message })),
    ),
  );
}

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
          zones: [
            ...oneWay('.', layers),
            ...oneWay('components', componentFolders),
            ...oneWay('components/results', resultViews),
            ...oneWay('lib', libFolders),
          ],
        },
      ],
    },
  },
  // The benchmark is told where this peer is.
  { files: ['bench/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^diff-grok$'] }] } },
  {
    files: ['components/plot/**'],
    ignores: tests,
    rules: forbid({
      group: [
        '@/contexts/plot',
        '@/contexts/run',
        '@/contexts/job',
        '@/lib/solver/*',
        '@/lib/analysis/*',
        '@/lib/problem/*',
        '**/study',
      ],
      message: 'The plot takes a Scene, and knows no run.',
    }),
  },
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
