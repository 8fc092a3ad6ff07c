import { projectSpan, replaceProjectEdits, summarizeProjects } from '../../../src/core/expenses/projects';
import { aHome, anExpense, aProject, dollars } from '../../support/records';

const [deck, kitchen, porch] = ['Deck', 'Kitchen', 'Porch'].map((name) => aProject({ name }));
const projectId = kitchen!.id;
const summaries = summarizeProjects(
  aHome({
    projects: [deck!, kitchen!, porch!],
    expenses: [
      anExpense({ projectId, title: 'Balance', date: '2020-02-01', amountCents: dollars(20_000) }),
      anExpense({ projectId, title: 'Deposit', date: '2019', amountCents: dollars(10_000) }),
      anExpense({ projectId, title: 'Return', date: '2020-03', amountCents: dollars(250.5), moneyBack: true }),
      anExpense({ projectId, title: 'Fridge', date: '2020-04', amountCents: dollars(2_000), classification: 'repair' }),
      anExpense({ projectId, title: 'Dishwasher', date: '2020-05', amountCents: dollars(900), replacedDate: '2022' }),
      anExpense({ projectId: deck!.id, date: '2012' }),
      anExpense(),
    ],
  }),
);

test('the latest job comes first, after one that has not begun', () => {
  expect(summaries.map(({ project, expenses }) => `${project.name}: ${projectSpan(expenses)}`)).toEqual([
    'Porch: No expenses yet',
    'Kitchen: 5 expenses, 2019 to 2020',
    'Deck: 1 expense, 2012',
  ]);
});

test('the total is net of returns, and only improvements still in place are counted', () => {
  expect(summaries[1]).toMatchObject({
    paidCents: dollars(32_900),
    moneyBackCents: dollars(250.5),
    totalCents: dollars(32_649.5),
    countedCents: dollars(29_749.5),
  });
});

test('replacing the job takes its return along, and leaves alone what never counted or went earlier', () => {
  expect(replaceProjectEdits(summaries[1]!.expenses, '2025').map(({ row }) => row)).toMatchObject(
    ['Deposit', 'Balance', 'Return'].map((title) => ({ title, replacedDate: '2025' })),
  );
});
