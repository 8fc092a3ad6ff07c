import { expect, test } from '../support/browser/fixtures';
import { enterSale, getFigure, getOwnershipAndUseCheckbox, getWorksheetAmount } from '../support/browser/steps';
import { aHomeWithRoof } from '../support/records';

test('check 5: a single filer excludes 250,000 of a 332,000 gain, and 82,000 is taxable', async ({
  page,
  openHome,
}) => {
  await openHome(aHomeWithRoof());

  await enterSale(page);

  await expect(getWorksheetAmount(page, 'Amount realized')).toHaveText('$760,000');
  await expect(getWorksheetAmount(page, 'Adjusted basis')).toHaveText('$428,000');
  await expect(getWorksheetAmount(page, 'Gain')).toHaveText('$332,000');
  await expect(getWorksheetAmount(page, 'Exclusion applied')).toHaveText('$250,000');
  await expect(getFigure(page, 'Estimated taxable gain')).toHaveText('$82,000');
});

test('check 6: on a joint return 332,000 of the 500,000 is applied, and nothing is taxable', async ({
  page,
  openHome,
}) => {
  await openHome(aHomeWithRoof({ filingStatus: 'married_joint' }));

  await enterSale(page);

  await expect(getWorksheetAmount(page, 'Exclusion limit')).toHaveText('$500,000');
  await expect(getWorksheetAmount(page, 'Exclusion applied')).toHaveText('$332,000');
  await expect(getFigure(page, 'Estimated taxable gain')).toHaveText('$0');
});

test('check 7: without ownership and use the exclusion is 0', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof());
  await enterSale(page);
  await expect(getWorksheetAmount(page, 'Exclusion applied')).toHaveText('$250,000');

  await getOwnershipAndUseCheckbox(page).click();

  await expect(getWorksheetAmount(page, 'Exclusion applied')).toHaveText('$0');
  await expect(getFigure(page, 'Estimated taxable gain')).toHaveText('$332,000');
});
