import { expect, test } from '../support/browser/fixtures';
import { signIn } from '../support/browser/sign-in';
import {
  addExpense,
  completeWizard,
  getButton,
  getField,
  getFigure,
  getWorksheetAmount,
  ROOF,
  startExpense,
} from '../support/browser/steps';
import { aHome, aHomeWithRoof } from '../support/records';

test('check 1: with no properties the wizard appears, and its home has price plus closing costs as its basis', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Step 1 of 4')).toBeVisible();

  await completeWizard(page);

  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$408,000');
  await expect(getWorksheetAmount(page, 'Purchase price')).toHaveText('$400,000');
  await expect(getWorksheetAmount(page, 'Closing costs')).toHaveText('$8,000');
});

test('check 2: a 20,000 roof classified as Improvement brings the basis to 428,000', async ({ page, openHome }) => {
  await openHome(aHome());
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$408,000');

  await addExpense(page, ROOF);

  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
});

test('check 3: a 500 faucet fix classified as Repair is not counted', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof());

  await addExpense(page, { title: 'Faucet fix', amount: '500', date: '3/2/2020', classification: 'Repair' });

  await expect(page.getByRole('button', { name: /^Faucet fix \$500/ })).toContainText('Repair, not counted');
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
});

test('check 4: Yes to question 4 and No to question 5 is a Repair, and Apply sets the badge', async ({
  page,
  openHome,
}) => {
  await openHome(aHomeWithRoof());
  await startExpense(page, { title: 'Faucet fix', amount: '500', date: '3/2/2020', classification: 'Improvement' });

  await getButton(page, 'Help me decide').click();
  const helper = page.getByRole('dialog');
  for (const [index, answer] of ['No', 'No', 'No', 'Yes', 'No'].entries()) {
    await expect(helper.getByText(`Question ${index + 1} of 5`)).toBeVisible();
    await getButton(page, answer).click();
  }
  await expect(helper.getByText('Repair, not counted')).toBeVisible();
  await getButton(page, 'Apply').click();

  await expect(page.getByRole('radio', { name: /^Repair/ })).toBeChecked();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Faucet fix/ })).toContainText('Repair, not counted');
});

test('check 12: a date before the purchase disables Save and shows an error by the field', async ({
  page,
  openHome,
}) => {
  await openHome(aHome());

  await startExpense(page, { title: 'New roof', amount: '20,000', date: '6/14/2010' });

  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(getField(page, 'Date')).toHaveAccessibleDescription(/Jun 15, 2010/);
  await expect(getField(page, 'Date')).toHaveAttribute('aria-invalid', 'true');

  await getField(page, 'Date').fill('6/15/2010');
  await expect(getButton(page, 'Save')).toBeEnabled();
});
