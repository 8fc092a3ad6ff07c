import { downloadFiles } from '../support/browser/downloads';
import { expect, test } from '../support/browser/fixtures';
import { openTab } from '../support/browser/steps';
import { aHome, anExpense, dollars } from '../support/records';

test('check 10: three expenses over two years export as a header and three rows', async ({ page, openHome }) => {
  const expenses = [
    anExpense({ contractor: 'Summit Roofing, Inc.' }),
    anExpense({ title: 'Furnace', date: '2019-01-01', category: 'hvac', amountCents: dollars(6_250.5) }),
    anExpense({ title: 'Deck', date: '2018-12-31', category: 'additions', amountCents: dollars(9_000) }),
  ];
  await openHome(aHome({ expenses }));

  await openTab(page, 'Export');
  await page.getByRole('radio', { name: 'CSV' }).click();
  const [csv] = await downloadFiles(page, 'Export');

  expect(csv!.name).toMatch(/^Maple Street .*\.csv$/);
  expect(new TextDecoder().decode(csv!.bytes).trimEnd().split('\r\n')).toEqual([
    'property,date,year,category,title,contractor,classification,amount_usd',
    'Maple Street,2018-05-10,2018,roofing,New roof,"Summit Roofing, Inc.",improvement,20000.00',
    'Maple Street,2018-12-31,2018,additions,Deck,,improvement,9000.00',
    'Maple Street,2019-01-01,2019,hvac,Furnace,,improvement,6250.50',
  ]);
});
