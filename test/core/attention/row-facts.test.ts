import { rowDifferences, rowFacts } from '../../../src/core/attention/row-facts';
import { PLAIN_HISTORY } from '../../../src/core/records/property-history';
import { PLAIN_CIRCUMSTANCES } from '../../../src/core/records/sale-circumstances';
import { aClosingCost, anExpense, aProject, aProperty, aSaleEstimate, dollars } from '../../support/records';

const titleOf = () => 'Kitchen remodel';
const differences = (current: object, other: object) => rowDifferences(current, other, titleOf).map(Object.values);

test('an expense reads as it was filled in, without blanks or what sync adds', () => {
  const expense = anExpense({ title: 'roofing', category: 'hvac', date: '2004-06', estimated: true });
  expect(rowFacts(expense, titleOf).map(Object.values)).toEqual([
    ['Title', 'roofing'],
    ['Date', 'Jun 2004'],
    ['Amount', '$20,000'],
    ['Category', 'HVAC'],
    ['Classification', 'Improvement'],
    ['Amount is an estimate', 'Yes'],
  ]);
});

test('only what differs is listed, a deletion included', () => {
  const other = anExpense({ deleted: true, amountCents: 2_100_050, contractor: 'McAdams', projectId: aProject().id });
  expect(differences(anExpense(), anExpense())).toEqual([]);
  expect(differences(anExpense(), other)).toEqual([
    ['Deleted', 'No', 'Yes'],
    ['Amount', '$20,000', '$21,000.50'],
    ['Contractor', 'None', 'McAdams'],
    ['Project', 'None', 'Kitchen remodel'],
  ]);
});

test('a property’s cost lines and history are compared too', () => {
  const spouseDeath = {
    date: '2020-02-01',
    title: 'community',
    valueCents: dollars(900_000),
    remarried: false,
  } as const;
  const other = aProperty({
    closingCosts: [
      aClosingCost({ kind: 'transfer_tax' }),
      aClosingCost({ kind: 'other', label: 'Survey', amountCents: 45_000 }),
    ],
    history: { ...PLAIN_HISTORY, share: { numerator: 1, denominator: 3 }, spouseDeath },
  });
  expect(differences(aProperty({ closingCosts: [] }), other)).toEqual([
    ['Closing costs', 'None', 'Transfer tax · $8,000\nOther · Survey · $450'],
    ['Share', '100%', '1/3'],
    ['Spouse’s death: date', 'None', 'Feb 1, 2020'],
    ['Spouse’s death: title', 'None', 'Community'],
    ['Spouse’s death: value', 'None', '$900,000'],
    ['Spouse’s death: remarried', 'None', 'No'],
  ]);
});

test('a sale’s circumstances are compared too', () => {
  const absences = [{ reason: 'rented' as const, fromDate: '2015-01-01', toDate: '2017-06-30' }];
  const circumstances = {
    ...PLAIN_CIRCUMSTANCES,
    residence: { movedInDate: null, absences },
    stateRateBasisPoints: 550,
  };
  expect(differences(aSaleEstimate(), aSaleEstimate({ circumstances }))).toEqual([
    ['Your time there: time away', 'None', 'Rented · Jan 1, 2015 · Jun 30, 2017'],
    ['State rate', 'None', '5.5%'],
  ]);
});
