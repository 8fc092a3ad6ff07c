import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import examples from '../../fixtures/tax/worked-examples.json';

function runTaxExamples(contents: unknown) {
  const folder = mkdtempSync(path.join(tmpdir(), 'tax-examples-'));
  const file = path.join(folder, 'examples.json');
  writeFileSync(file, JSON.stringify(contents));
  const run = spawnSync('npm', ['run', '-s', 'tax-examples', '--', file], { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  return run;
}

describe('the published examples, given without their answers', () => {
  let printed: Record<string, Record<string, unknown>>;
  beforeAll(() => {
    const run = runTaxExamples(examples.map(({ id, facts }) => ({ id, facts })));
    expect(run).toMatchObject({ status: 0, stderr: '' });
    printed = JSON.parse(run.stdout);
  });

  test.each(examples)('$id: $source', ({ id, expected, tolerance = 1 }) => {
    for (const [name, value] of Object.entries(expected)) {
      const figure = printed[id]![name];
      if (typeof value === 'number') expect(Math.abs((figure as number) - value)).toBeLessThanOrEqual(tolerance);
      else expect(figure).toBe(value);
    }
  });
});

test('a bad entry is named, the rest still run, and no figure is made up', () => {
  const run = runTaxExamples([
    { id: 'bad', facts: { sale_date: 'June' } },
    { id: 'odd', facts: { meets_tests: true, gain: 300_000, ownership_share: 1 / 3, pets: 2, spouse: null } },
  ]);
  expect(run.status).toBe(1);
  expect(run.stderr).toMatch(/bad: [^]*sale_date[^]*odd: .*pets/);
  const { bad, odd } = JSON.parse(run.stdout);
  expect(bad).toEqual({});
  expect(odd).toMatchObject({ gain: 100_000, excluded: 100_000, taxable: 0 });
  expect(odd).not.toHaveProperty('adjusted_basis');
});
