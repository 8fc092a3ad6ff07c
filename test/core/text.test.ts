import { formatCount } from '../../src/core/text';

test.each([
  [0, '0'],
  [999, '999'],
  [1_000, '1,000'],
  [20_000, '20,000'],
  [1_234_567, '1,234,567'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
