import { runTaxExamples } from './run-tax-examples';

const OWNED_1990_TO_2005 = { sale_date: '2005-01-01', owned: [['1990-01-01', '2005-01-01']] };

// Invented combinations of facts that the published examples lack.
const VALID_ENTRIES = [
  {
    id: 'a third share, with a null fact',
    facts: { meets_tests: true, gain: 300_000, ownership_share: 1 / 3, spouse: null },
    expected: { gain: 100_000, excluded: 100_000, taxable: 0 },
  },
  {
    id: 'a separate part with a stated price and basis',
    facts: { meets_tests: true, purchase_price: 100_000, sale_price: 500_000, separate_part: { gain: 50_000 } },
    expected: { gain: 350_000, separate_part_taxable: 50_000, taxable: 150_000 },
  },
  {
    id: 'a stated loss on a gift',
    facts: { donor_basis: 10_000, value_at_gift: 8_000, gain: -500 },
    expected: { amount_realized: 7_500, gain: -500 },
  },
  {
    id: 'a rental that ended before May 1997',
    facts: { ...OWNED_1990_TO_2005, used: [['1996-01-01', '2005-01-01']], gain: 90_000, depreciation: 12_000 },
    expected: { depreciation_gain: 0, excluded: 90_000 },
  },
  {
    id: 'a former spouse who stayed in the home',
    facts: { ...OWNED_1990_TO_2005, used: [['1990-01-01', '1999-01-01']], spouse: { used: OWNED_1990_TO_2005.owned } },
    expected: { exclusion_limit: 250_000 },
  },
  {
    id: 'a home inherited from a spouse',
    facts: {
      owned: [['2024-03-01', '2024-06-01']],
      spouse_death_date: '2024-03-01',
      purchase_price: 90_000,
      value_at_death: 400_000,
    },
    expected: { adjusted_basis: 400_000, long_term: true },
  },
  {
    id: 'an undated step-up',
    facts: {
      meets_tests: true,
      title: 'joint',
      basis_before_death: 100_000,
      value_at_death: 500_000,
      sale_price: 700_000,
    },
    expected: { gain: 400_000, exclusion_limit: 250_000 },
  },
  {
    id: 'a gain and a sale price',
    facts: { sale_price: 300_000, selling_expenses: 18_000, gain: 82_000, depreciation: 5_000 },
    expected: { adjusted_basis: 200_000, amount_realized: 282_000 },
  },
];

describe('a file that mixes valid and invalid entries', () => {
  let result: ReturnType<typeof runTaxExamples>;
  let output: Record<string, Record<string, unknown>>;
  beforeAll(() => {
    result = runTaxExamples([
      'not an object',
      { id: 'invalid date', facts: { sale_date: 'June' } },
      { id: 'no facts' },
      { id: 'no owner', facts: { owned: [] } },
      { id: 'unknown fact', facts: { gain: 1_000, pets: 2 } },
      ...VALID_ENTRIES.map(({ id, facts }) => ({ id, facts })),
    ]);
    output = JSON.parse(result.stdout);
  });

  test('exits with status 0', () => expect(result.status).toBe(0));

  test.each(VALID_ENTRIES)('computes $id', ({ id, expected }) => expect(output[id]).toMatchObject(expected));

  test.each([
    ['entry at index 0', /expected object/],
    ['invalid date', /sale_date/],
    ['no facts', /facts/],
    ['no owner', /owned is empty/],
  ])('prints only an error for "%s"', (id, expectedMessage) => {
    expect(output[id]).toEqual({ error: expect.stringMatching(expectedMessage) });
  });

  test('names an unknown fact on standard error', () => {
    expect(result.stderr).toContain('unknown fact: ignored unknown facts: pets');
  });

  test('omits a figure that the facts do not determine', () => {
    expect(Object.keys(output['unknown fact']!)).not.toContain('adjusted_basis');
  });
});

test('a file that is not a list exits with status 1', () => {
  expect(runTaxExamples({})).toMatchObject({ status: 1, stdout: '' });
});
