// Twenty-five ordinary situations in which the simple formula is wrong. Each is entered as its owner would enter it,
// on top of the plain home, whose taxable gain is $82,000.
import { aClosingCost, anExpense, dollars } from '../support/records';
import { press, renderApp, type } from '../support/render-app';
import { JOINT, recordsOf, type Owner } from '../support/sales';
import { answer, choose, enterPrice, enterTimeAway, expectTaxable, TWO_OF_FIVE } from './sale-steps';

type Step = () => Promise<unknown>;

const tap = (name: string | RegExp, role?: string) => () => press(name, role);
const fill = (label: string | RegExp, text: string) => () => type(label, text);
const pick = (select: string, option: RegExp) => () => choose(select, option);
const yes = (question: RegExp) => () => answer(question);
const away = (reason: RegExp, from: string, until?: string) => () => enterTimeAway(reason, from, until);
const save = tap('Save');

const sell = async () => {
  await press('Sale estimate', 'tab');
  await enterPrice();
  await press(TWO_OF_FIVE, 'checkbox');
};
const expense = (title: string, amount: string) => [
  tap('Add expense'),
  fill('Title', title),
  fill('Amount', amount),
  fill('Date', '2021'),
];
const helper = (...buttons: string[]) => ['Help me decide', ...buttons].map((name) => tap(name));
const adjustment = (amount: string) => [fill('Amount', amount), fill('Date', '2021'), save];
const listed = (kind: RegExp, amount: string) => [
  tap(/^Adjustments/),
  tap('Add adjustment'),
  pick('Kind', kind),
  ...adjustment(amount),
  tap('Back'),
];
const editHome = (...steps: Step[]) => [tap('Edit property'), ...steps, save];
const widowed = (date: string) => [
  yes(/spouse died/),
  fill('Date of death', date),
  tap(/^We owned it together/, 'radio'),
  fill(/^Value of the whole home/, '760,000'),
  save,
];

const SITUATIONS: [string, string, Owner, Step[]][] = [
  [
    '1. a roof that replaced a worn-out one',
    '$82,000',
    { expenses: [] },
    [...expense('New roof', '20,000'), ...helper('No', 'Yes', 'Yes', 'No', 'Use Improvement'), save, sell],
  ],
  [
    '2. storm damage, mostly paid by the insurer',
    '$74,000',
    {},
    [...expense('Storm repair', '30,000'), tap('Record the payout'), ...adjustment('22,000'), sell],
  ],
  [
    '3. painting within a remodel',
    '$78,000',
    {},
    [...expense('Painting', '4,000'), ...helper('No', 'No', 'No', 'No', 'Yes', 'Use Improvement'), save, sell],
  ],
  ['4. free-standing appliances', '$82,000', {}, [...expense('Washer and dryer', '6,000'), save, sell]],
  ['5. the owner’s own labor', '$82,000', {}, [...expense('My own labor on the deck', '5,000'), save, sell]],
  [
    '6. loan fees among the closing costs',
    '$86,500',
    { property: { closingCosts: [aClosingCost({ amountCents: dollars(3_500) })] } },
    [...editHome(pick('Add a line', /^Loan fees/), fill('Loan fees', '4,500')), sell],
  ],
  ['7. a second roof', '$77,000', {}, [...expense('New roof', '25,000'), save, tap('Yes, replaced'), sell]],
  [
    '8. solar panels with a credit',
    '$61,000',
    {},
    [...expense('Solar panels', '30,000'), tap('Record the credit'), ...adjustment('9,000'), sell],
  ],
  ['9. points paid by the seller', '$86,000', {}, [...listed(/^Seller-paid points/, '4,000'), sell]],
  ['10. a condo’s assessment', '$67,000', {}, [...listed(/^Special assessment/, '15,000'), sell]],
  [
    '11. a home office',
    '$10,000',
    { property: JOINT },
    [sell, yes(/home office/), tap('Add depreciation'), ...adjustment('10,000')],
  ],
  [
    '12. inherited, and never lived in',
    '$60,000',
    { expenses: [], property: { closingCosts: [] } },
    [
      ...editHome(
        pick('How did you get it', /^Inherited/),
        fill('Value when inherited', '700,000'),
        tap('No', 'radio'),
      ),
      sell,
    ],
  ],
  [
    '13. a gift',
    '$332,000',
    {},
    [
      ...editHome(
        pick('How did you get it', /^It was a gift/),
        fill('What the giver paid', '150,000'),
        fill(/^Market value/, '400,000'),
      ),
      sell,
    ],
  ],
  [
    '14. a divorce buyout',
    '$82,000',
    {},
    [...editHome(pick('How did you get it', /^Received it in a divorce/), fill(/^Buyout/, '50,000')), sell],
  ],
  ['15. a spouse died years ago', '$0', {}, [sell, ...widowed('3/1/2020')]],
  ['16. widowed last year', '$0', {}, [sell, ...widowed('3/1/2024'), fill('Sale price', '1,084,000')]],
  [
    '17. a job move after a year',
    '$207,000',
    { property: { purchaseDate: '2024-06-30' }, expenses: [anExpense({ date: '2024-09' })] },
    [sell, tap(/^A job move/, 'radio')],
  ],
  [
    '18. only one spouse lived there two years',
    '$82,000',
    { property: JOINT },
    [sell, yes(/spouse’s dates/), fill('Date your spouse moved in', '6/2024')],
  ],
  [
    '19. another sale 18 months ago',
    '$332,000',
    {},
    [sell, yes(/another home/), fill('Date of that sale', '12/30/2023')],
  ],
  [
    '20. a second home for 4 years of 10',
    '$132,800',
    { property: { ...JOINT, purchaseDate: '2015-07-03' } },
    [sell, away(/^A second home/, '7/3/2015', '7/2/2019')],
  ],
  [
    '21. moved out a year ago',
    '$82,000',
    { property: { primaryResidence: false } },
    [sell, tap('It is or was my main home'), away(/^A second home/, '6/2024')],
  ],
  ['22. away on duty', '$82,000', {}, [sell, away(/^Military/, '1/2019')]],
  ['23. an unmarried half-owner', '$0', {}, [...editHome(tap(/someone else/), fill('Your share', '50%')), sell]],
  [
    '24. half of a duplex always let',
    '$166,000',
    { property: JOINT },
    [sell, yes(/separate rental/), fill(/unit’s share/, '1/2')],
  ],
  [
    '25. a mortgage payoff entered as a selling expense',
    '$82,000',
    {},
    [sell, pick('Add a line', /^Other/), fill('Other', '250,000'), fill('What was it for?', 'Mortgage payoff')],
  ],
];

test.each(SITUATIONS)('%s leaves %s taxable', async (_name, taxable, owner, steps) => {
  const { home } = recordsOf(owner);
  await renderApp(`/homes/${home.property.id}`, { homes: [home] });
  for (const step of steps) await step();
  expectTaxable(taxable);
});
