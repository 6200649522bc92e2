import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { problemOf } from '../fixtures/problems';

const nine = (line) => Array.from({ length: 9 }, (_, i) => line(i + 1));

// A quarter of the largest table, in a quarter of the 400 MB that it must fit.
test.each(['dot', 'comma'])('50,000 × 28 cells in the %s style fit a heap of 100 MB', (style) => {
  const problem = problemOf(nine((i) => `y${i}' = -${i}y${i}/10`).join('\n'), {
    exactExprs: nine((i) => `exp(-${i}x/10)`),
    method: 'rk4',
    hExpr: '2e-4',
  });
  const contents = `import { solve, toCsv } from '..';
    const csv = toCsv(solve(${JSON.stringify(problem)}, { maxPoints: 50000 }), '${style}');
    process.stdout.write(String(csv.split('\\n').length));`;
  const [bundle] = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
  }).outputFiles;
  const { stdout } = spawnSync(process.execPath, ['--max-old-space-size=100'], {
    input: bundle.text,
    encoding: 'utf8',
  });
  expect(stdout).toBe('50003');
});
