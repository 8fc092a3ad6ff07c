import { readImport } from './read-import';

test.each([
  ['the date order', 'Date,Item,Cost\n01/02/2020,Roof,100', 'day_first', [['2020-02-01', 100]]],
  ['the decimal mark', 'Date;Item;Cost\n2020;Roof;12.500', '.', [['2020', 12.5]]],
  [
    'the sign',
    'Date,Item,Amount\n2020,North,-500\n2021,South,300',
    'positive',
    [
      ['2020', -500],
      ['2021', 300],
    ],
  ],
  ['the amount column', 'Date,Item,Qty,Cost\n2020,Window,6,450', '1', [['2020', 2700]]],
  [
    'undated rows',
    'Date,Item,Cost\n3/15/2020,Door,800\n,Lock,40',
    'above',
    [
      ['2020-03-15', 800],
      ['2020-03-15', 40],
    ],
  ],
  ['a date with no clear year', 'Date,Item,Cost\n3/15,Door,800', 'month_year', [['2015-03', 800]]],
  [
    'the type "Credit"',
    'Date,Item,Type,Amount\n2020,Door,Check,800\n2021,Lock,Credit,40',
    'money_in',
    [
      ['2020', 800],
      ['2021', -40],
    ],
  ],
])('applies the answer about %s', async (_, text, answer, expected) => {
  const { questions } = await readImport(text);
  expect(questions).toHaveLength(1);
  const { figures } = await readImport(text, { answers: { [questions[0]!.id]: answer } });
  expect(figures).toEqual(expected);
});

test('the user can reverse a sign that was assumed without a question', async () => {
  const text = 'Date,Item,Amount\n2020,Tile,-50';
  const { assumptions } = await readImport(text);
  const { figures } = await readImport(text, { answers: { [assumptions[0]!.id]: 'positive' } });
  expect(figures).toEqual([['2020', -50]]);
});

test('the user can change the role of a column', async () => {
  const text = 'Date,Item,Budget,Paid\n2020,Door,700,800';
  const { tables } = await readImport(text);
  const { figures } = await readImport(text, { roles: { [tables[0]!.key]: ['date', 'title', 'amount', 'unused'] } });
  expect(figures).toEqual([['2020', 700]]);
});

test('the user can choose the header row', async () => {
  const text = 'Date,Item,Cost\n2019,Example,1\nDate,Item,Cost\n2020,Door,800';
  expect((await readImport(text, { headers: { 0: 3 } })).figures).toEqual([['2020', 800]]);
});
