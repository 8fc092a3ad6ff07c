import fc from 'fast-check';

import { formatDecimalDollars, formatMoney, MAX_AMOUNT_CENTS, parseTypedMoney } from '../../src/core/money';

test.each([
  ['20,000', 20_000_00],
  ['$1,200.5', 1_200_50],
  ['100000000', 100_000_000_00],
  [' $ 19.99 ', 19_99],
  ['1.10', 1_10],
  ['.5', 50],
  ['12.', 12_00],
  ['0', 0],
  ['1\u00a0200', 1_200_00],
  ['USD 75', 75_00],
  ['１２００', 1_200_00],
])('%j is %i cents', (text, cents) => {
  expect(parseTypedMoney(text)).toEqual({ ok: true, value: cents });
});

test.each([
  ['', 'empty'],
  ['-5', 'negative'],
  ['($5.00)', 'negative'],
  ['12,34', 'unreadable'],
  ['0,500', 'unreadable'],
  ['1.200,50', 'unreadable'],
  ['1e3', 'unreadable'],
  ['.', 'unreadable'],
  ['1.200', 'fraction'],
  ['100,000,000.01', 'too_large'],
])('%j is refused as %s, never guessed', (text, code) => {
  expect(parseTypedMoney(text)).toMatchObject({ ok: false, code });
});

test('amounts are written in US dollars, with cents only where there are any', () => {
  expect([428_000_00, 1_200_50, 5, 0, -48_60].map((cents) => formatMoney(cents))).toEqual([
    '$428,000',
    '$1,200.50',
    '$0.05',
    '$0',
    '−$48.60',
  ]);
  expect(formatMoney(20_00, true)).toBe('$20.00');
  expect(formatDecimalDollars(-5)).toBe('-0.05');
});

test('every amount reads back as it was written', () => {
  const readsBack = fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (cents) => {
    expect(parseTypedMoney(formatMoney(cents))).toEqual({ ok: true, value: cents });
  });
  fc.assert(readsBack, { seed: 523 });
});
