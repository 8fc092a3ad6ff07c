import { listEntriesStraddlingDeath } from '../../../src/core/basis/straddling-entries';
import { anExpense } from '../../support/records';
import { adjusted, died, recordsOf, type Owner } from '../../support/sales';

const KITCHEN = anExpense({ title: 'Kitchen', date: '2020' });

test.each<[string, Owner, string[]]>([
  ['an improvement dated by the year of the death', { expenses: [KITCHEN] }, ['Kitchen']],
  ['an adjustment dated by its month', { adjustments: [adjusted('depreciation', 500, '2020-03')] }, ['Depreciation']],
  ['another month', { expenses: [{ ...KITCHEN, date: '2020-04' }] }, []],
  ['the day itself', { expenses: [{ ...KITCHEN, date: '2020-03-15' }] }, []],
  ['a repair', { expenses: [{ ...KITCHEN, classification: 'repair' }] }, []],
  ['a death on the last day of the year', { expenses: [KITCHEN], spouseDeath: died('2020-12-31', 760_000) }, []],
  [
    'a credit that follows its expense',
    { expenses: [KITCHEN], adjustments: [adjusted('energy_credit', 500, '2020', KITCHEN.id)] },
    ['Kitchen'],
  ],
])('entries that straddle a death: %s', (_name, owner, expectedTitles) => {
  const { home } = recordsOf({ spouseDeath: died('2020-03-15', 760_000), ...owner });
  expect(listEntriesStraddlingDeath(home).map(({ title }) => title)).toEqual(expectedTitles);
});
