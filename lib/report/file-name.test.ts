import { fileName } from './file-name';

test.each([
  ['Test', 'Test_rk4.csv'],
  ['Махало θ 振り子', 'Махало θ 振り子_rk4.csv'],
  ['a/b\\c: "d"?*<>|', 'a_b_c_ _d_rk4.csv'],
  ['../../up', 'up_rk4.csv'],
  ['50% #1', '50_ _1_rk4.csv'],
  ["y' = y^2 [v2]", "y' = y_2 _v2_rk4.csv"],
  ["y' = y^2, h=1/24", "y' = y_2, h=1_24_rk4.csv"],
  ['\u202evsc.exe', 'vsc.exe_rk4.csv'],
  ['', 'solution_rk4.csv'],
  ['///', 'solution_rk4.csv'],
])('the title “%s” gives %s', (title, name) => expect(fileName(title, 'solution', 'rk4', 'csv')).toBe(name));

test('a long title is cut between letters to fit 255 bytes', () => {
  expect(fileName('𝔸'.repeat(80), 'solution', 'implicitEuler', 'png')).toBe(
    `${'𝔸'.repeat(59)}_implicitEuler.png`,
  );
});
