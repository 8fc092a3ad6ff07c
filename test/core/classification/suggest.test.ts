import fc from 'fast-check';

import { suggestForMerchant, suggestForTitle } from '../../../src/core/classification/suggest';
import { readLabelledTitles } from '../../support/labelled-titles';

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
  ['Heat pump for attic remodel', 'energy_credit'],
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

test.each(['A-1 Plumbing Service', 'Moss Construction', 'Front Range Roofing', 'The Stove Shop'])(
  'a payee named %s is not mistaken for upkeep or movable goods',
  (payee) => {
    expect(suggestForMerchant(payee)?.classification).toBe('unsure');
  },
);

describe('a title that only mentions a listed improvement is not an Improvement', () => {
  const LISTED_ITEMS = ['furnace', 'water heater', 'deck', 'driveway', 'pool', 'fireplace', 'dishwasher'];
  const findImprovements = (titles: string[]) =>
    titles.filter((title) => suggestForTitle(title)?.classification === 'improvement');

  test.each(['Power wash', 'Sealcoat', 'Drain', 'Vacuum', 'Demo', 'Level', 'Diagnose', 'Photograph'])(
    'after the verb “%s”',
    (verb) => {
      expect(findImprovements(LISTED_ITEMS.map((item) => `${verb} ${item}`))).toEqual([]);
    },
  );

  test.each(['Oil', 'Water', 'New gadget'])('after “%s for”', (purchase) => {
    expect(findImprovements(LISTED_ITEMS.map((item) => `${purchase} for the new ${item}`))).toEqual([]);
  });

  test('as the name of movable goods', () => {
    const titles = ['New Christmas tree', 'New wading pool', 'New gun cabinets', 'Rolling kitchen island'];
    expect(findImprovements(titles)).toEqual([]);
  });

  test('as a product named after a casualty', () => {
    expect(findImprovements(['Storm drain repair', 'Fire door repair', 'Fix wind chime'])).toEqual([]);
  });
});

describe.each([
  { name: 'expense-titles', rowCount: 1116, classifiedCount: 930, categorizedCount: 989 },
  { name: 'expense-titles-unseen', rowCount: 98, classifiedCount: 71, categorizedCount: 81 },
])('$name', ({ name, rowCount, classifiedCount, categorizedCount }) => {
  const rows = readLabelledTitles(name).map((row) => ({
    ...row,
    suggestion: row.field === 'payee' ? suggestForMerchant(row.title) : suggestForTitle(row.title),
  }));
  const mismatches = rows.filter((row) => row.suggestion?.classification !== row.classification);

  test(`none of ${rowCount} titles is wrongly an Improvement or a Repair`, () => {
    const errors = mismatches.filter(({ suggestion }) => suggestion && suggestion.classification !== 'unsure');
    expect(errors.map(({ title }) => title)).toEqual([]);
  });

  test(`at least ${classifiedCount} of ${rowCount} titles get the expected classification`, () => {
    expect(rows).toHaveLength(rowCount);
    expect(rowCount - mismatches.length).toBeGreaterThanOrEqual(classifiedCount);
  });

  test(`at least ${categorizedCount} of ${rowCount} titles get the expected category`, () => {
    const matches = rows.filter((row) => row.suggestion?.category === row.category);
    expect(matches.length).toBeGreaterThanOrEqual(categorizedCount);
  });

  test('letter case and spacing change nothing', () => {
    const titles = rows.map(({ title }) => title);
    const variants = titles.map((title) => ` ${title.toUpperCase().replaceAll(' ', ' \u00a0')} `);
    expect(variants.map(suggestForTitle)).toEqual(titles.map(suggestForTitle));
  });
});

test('text with no letters, or named for an object’s property, suggests nothing', () => {
  const noLetters = fc.string({ unit: 'binary' }).filter((text) => !/[a-z]/i.test(text.normalize('NFKD')));
  fc.assert(
    fc.property(noLetters, (title) => suggestForTitle(title) === null),
    { seed: 523, examples: [['constructor'], ['__proto__']] },
  );
});

test.each(['Windows 11 upgrade', 'Upgrade to Windows 11', 'Windows 10 Pro license'])(
  '“%s” is software, and gets no suggestion',
  (title) => {
    expect(suggestForTitle(title)).toBeNull();
  },
);

test.each(['11 new windows', 'New windows 11/2020', 'New windows 10 total'])('“%s” is an improvement', (title) => {
  expect(suggestForTitle(title)?.classification).toBe('improvement');
});
