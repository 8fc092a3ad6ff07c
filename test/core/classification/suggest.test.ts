import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { suggestForMerchant, suggestForTitle } from '../../../src/core/classification/suggest';

const list = (titles: string) => titles.split(/,\s+/);

test.each(
  list(`bedroom addition, bathroom addition, deck, garage, porch, patio, landscaping, driveway, walkway, fence,
    retaining wall, swimming pool, heating system, central air conditioning, furnace, duct work, central humidifier,
    central vacuum, air or water filtration system, wiring, security system, lawn sprinkler system, storm windows or doors,
    new roof, new siding, satellite dish, attic insulation, wall insulation, floor insulation, pipe and duct insulation,
    septic system, water heater, water softener, built-in appliances, kitchen modernization, flooring, wall-to-wall carpet,
    fireplace, replacing every window in the home, putting casualty damage right, replacing the whole roof,
    paving the driveway, rewiring the home, recreation room built in an unfinished basement, new plumbing,
    architect's fees, building permits, utility meter and connection charges, legal fees to defend or perfect title,
    zoning costs, impact fees, extending utility lines to the property`),
)('the IRS counts %s', (title) => {
  expect(suggestForTitle(title)).toMatchObject({
    classification: 'improvement',
    source: expect.stringMatching(/^IRS/),
  });
});

test.each(
  list(`interior painting, exterior painting, fixing a leak, filling holes or cracks, replacing broken hardware,
    replacing a broken windowpane, own or other unpaid labour, furniture, drapes, lawn equipment, washer or dryer`),
)('the IRS does not count %s', (title) => {
  expect(suggestForTitle(title)).toMatchObject({ classification: 'repair', source: 'IRS Publication 523' });
});

test.each(
  list(`like-for-like roof membrane only, like-for-like shingles only, replace 1 of 3 furnaces, 3 of 10 rooftop units,
    replace 30% of wiring, 8 of 20 sinks, replace 100 of 300 windows, under 10% of floors, asbestos insulation swapped,
    refinishing floors ahead of a sale`),
)('%s, a repair in a business building, is Unsure in a home', (title) => {
  expect(suggestForTitle(title)?.classification).toBe('unsure');
});

test.each([
  ['New roof', 'roofing', 'improvement', 'The IRS lists a new roof'],
  ['Re-roofing the house', 'roofing', 'improvement', 'The IRS lists a new roof'],
  ['Roof repair', 'roofing', 'repair', 'does not count fixes'],
  ['AC', 'hvac', 'improvement', 'central air conditioning'],
  ['heat pump', 'hvac', 'improvement', 'heating and central air'],
  ['repipe', 'plumbing', 'improvement', 'new plumbing'],
  ['solar', 'energy', 'improvement', 'adds value to a home'],
  ['My labor on the new deck', 'additions', 'repair', 'your own labor'],
  ['Patio furniture', 'other', 'repair', 'not part of the home'],
  ['Free-standing range', 'kitchen', 'repair', 'free-standing appliances'],
  ['Painting for kitchen remodel', 'kitchen', 'improvement', 'even the painting'],
  ['Carpet and paint', 'flooring', 'unsure', 'log them apart'],
])('“%s” is %s, %s, and says why', (title, category, classification, reason) => {
  expect(suggestForTitle(title)).toMatchObject({ category, classification, guidance: expect.stringContaining(reason) });
});

test.each([
  ['Solar panels', 'energy_credit'],
  ['Attic insulation', 'energy_credit'],
  ['New roof after hail', 'insurance_payout'],
  ['New roof', null],
  ['Solar panel cleaning', null],
])('“%s” asks about money back of the kind %s', (title, offset) => {
  expect(suggestForTitle(title)?.offset).toBe(offset);
});

test.each(['New Roof Plus', 'The Fence', 'Roof Repair', 'Kitchen Remodeling'])(
  'a payee named %s is Unsure',
  (payee) => {
    expect(suggestForMerchant(payee)?.classification).toBe('unsure');
  },
);

/** The titles and their labels are model-written. A blank label means that the title is not about a home. */
function labelled(name: string) {
  const lines = readFileSync(`test/fixtures/${name}.tsv`, 'utf8').split(/\r?\n/).slice(1).filter(Boolean);
  return lines.map((line) => {
    const [title = '', classification, category] = line.split('\t').filter(Boolean);
    return { title, classification, category, suggested: suggestForTitle(title) };
  });
}

describe.each([
  { name: 'expense-titles', count: 437, classified: 421, categorized: 423 },
  { name: 'expense-titles-unseen', count: 80, classified: 71, categorized: 78 },
])('$name', ({ name, count, classified, categorized }) => {
  const rows = labelled(name);
  const misses = rows.filter((row) => row.suggested?.classification !== row.classification);

  test('a miss is never an Improvement or a Repair', () => {
    expect(misses.filter(({ suggested }) => suggested && suggested.classification !== 'unsure')).toEqual([]);
  });

  test(`of ${count} titles, ${classified} get their classification and ${categorized} their category`, () => {
    expect(rows).toHaveLength(count);
    expect(count - misses.length).toBeGreaterThanOrEqual(classified);
    expect(rows.filter((row) => row.suggested?.category === row.category).length).toBeGreaterThanOrEqual(categorized);
  });

  test('capitals and spacing change nothing', () => {
    const shouted = rows.map(({ title }) => suggestForTitle(` ${title.toUpperCase().replaceAll(' ', ' \u00a0')} `));
    expect(shouted).toEqual(rows.map(({ suggested }) => suggested));
  });
});

test('text with no letters, or named for an object’s property, suggests nothing', () => {
  const noLetters = fc.string({ unit: 'binary' }).filter((text) => !/[a-z]/i.test(text.normalize('NFKD')));
  fc.assert(
    fc.property(noLetters, (title) => suggestForTitle(title) === null),
    { seed: 523, examples: [['constructor'], ['__proto__']] },
  );
});
