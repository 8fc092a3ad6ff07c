import examples from '../../fixtures/tax/worked-examples.json';
import { runTaxExamples } from './run-tax-examples';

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
