import type { Locator, Page } from '@playwright/test';

import { MAX_AMOUNT_CENTS } from '../../src/core/money';
import { expectAccessible } from '../support/browser/accessibility';
import { downloadFiles } from '../support/browser/downloads';
import { expect, test } from '../support/browser/fixtures';
import {
  addExpense,
  enterSale,
  getButton,
  getField,
  getFigure,
  getOwnershipAndUseCheckbox,
  openTab,
  startExpense,
} from '../support/browser/steps';
import { setRootFontSize } from '../support/browser/viewport';
import { pdfText } from '../support/pdf-text';
import { aHome, aHomeWithRoof, anExpense, aSaleEstimate } from '../support/records';
import { JOINT, recordsOf } from '../support/sales';

const getTaxableGain = (page: Page) => getFigure(page, 'Estimated taxable gain');

function answerYes(page: Page, question: string) {
  return page.getByRole('radiogroup', { name: question }).getByRole('radio', { name: 'Yes' }).click();
}

async function enterPrice(
  page: Page,
  { price, date, commission = '' }: { price: string; date: string; commission?: string },
) {
  await openTab(page, 'Sale estimate');
  await getField(page, 'Sale price').fill(price);
  await getField(page, 'Sale date').fill(date);
  await getField(page, 'Agent commission').pressSequentially(commission);
}

async function enterAbsence(group: Locator, reason: string, fromDate: string, untilDate: string) {
  await group.getByRole('button', { name: 'What happened' }).click();
  await group.page().getByRole('radio', { name: reason }).click();
  await group.getByRole('textbox', { name: 'From' }).fill(fromDate);
  await group.getByRole('textbox', { name: 'Until' }).fill(untilDate);
}

/** Returns the PDF's text on one line, without signs or zero cents. */
async function saveAndExportReport(page: Page) {
  await getButton(page, 'Save estimate').click();
  await expect(page.getByRole('radiogroup', { name: 'Saved estimates' })).toBeVisible();
  await openTab(page, 'Export');
  const [report] = await downloadFiles(page, 'Export');
  return pdfText(report!.bytes)
    .join(' ')
    .replace(/[+−] ?\$/g, '$')
    .replaceAll('.00', '');
}

test('a widow gets the step-up and keeps the couple’s limit', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof(JOINT));
  await enterPrice(page, { price: '1,200,000', date: '6/30/2025', commission: '40,000' });
  await answerYes(page, 'Has a spouse died?');
  await getField(page, 'Date of death').fill('March 1, 2024');
  await page.getByRole('radio', { name: 'We owned it together' }).click();
  await getField(page, 'Value of the whole home on that day').fill('760,000');
  await expect(page.getByText('Your adjusted basis is $594,000')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await getOwnershipAndUseCheckbox(page).click();
  await expect(getTaxableGain(page)).toHaveText('$66,000');

  const reportText = await saveAndExportReport(page);
  expect(reportText).toContain('Late spouse’s half of the basis $214,000');
  expect(reportText).toContain('Half the value when they died $380,000');
  expect(reportText).toContain('Adjusted basis $594,000 Gain $566,000');
  expect(reportText).toContain('Exclusion applied $500,000 Estimated taxable gain $66,000');
});

test('a former landlord is taxed on depreciation and on the rented years', async ({ page, openHome }) => {
  await openHome(recordsOf({ property: { purchaseDate: '2019-01-01', closingCosts: [] }, expenses: [] }).home);
  await enterPrice(page, { price: '700,000', date: '1/1/2024' });
  await answerYes(page, 'Was it ever rented out');
  await enterAbsence(page.getByRole('group', { name: 'Time away 1' }), 'Rented out', '1/2019', '1/2021');
  await getButton(page, 'Add another period').click();
  await enterAbsence(page.getByRole('group', { name: 'Time away 2' }), 'A second home', '1/2023', '');
  await getButton(page, 'Add depreciation').click();
  await getField(page, 'Amount').fill('20,000');
  await getField(page, 'Date').fill('2020');
  await getButton(page, 'Save').click();
  // Pub. 523's example: 20,000 of depreciation, plus 300,000 × 731 / 1,826 days.
  await expect(getTaxableGain(page)).toHaveText('$140,098.58');
  await expectAccessible(page);

  const reportText = await saveAndExportReport(page);
  expect(reportText).toContain('Taxed for depreciation $20,000');
  expect(reportText).toContain('Taxed for time not your main home $120,098.58');
  expect(reportText).toContain('$300,000 × 731 ÷ 1,826 days');
  expect(reportText).toContain('(f) Code H (g) Adjustment ($179,901.42)');
});

test('a job move after a year brings half the exclusion, and a short-term tax', async ({ page, openHome }) => {
  const { home } = recordsOf({ property: { purchaseDate: '2024-06-30' }, expenses: [anExpense({ date: '2024-09' })] });
  await openHome(home);
  await enterPrice(page, { price: '800,000', date: '6/30/2025', commission: '5%' });
  await expect(getOwnershipAndUseCheckbox(page)).toBeDisabled();
  await page.getByRole('radio', { name: 'A job move' }).click();
  await expect(getTaxableGain(page)).toHaveText('$207,000');
  await getField(page, 'Your income that year').pressSequentially('100,000');
  await page.getByRole('button', { name: 'The tests for the exclusion' }).click();
  await page.getByRole('button', { name: 'What goes on Form 8949' }).click();
  await expectAccessible(page);

  const reportText = await saveAndExportReport(page);
  expect(reportText).toContain('Exclusion applied $125,000 Estimated taxable gain $207,000');
  expect(reportText).toContain('$250,000 × 365 ÷ 730 days');
  // By the 2025 rate schedule, 71,484.75 with the sale less 13,449 without it, plus 3.8% of 107,000.
  expect(reportText).toMatch(/Estimated federal tax [^$]*\$62,101\.75/);
  expect(reportText).toContain('Part I, box C');
});

test('a solar credit is subtracted from the basis', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof());
  await startExpense(page, { title: 'Solar panels', amount: '30,000', date: '8/12/2022' });
  await getButton(page, 'Record the credit').click();
  await expect(getButton(page, 'For which work: Solar panels')).toBeVisible();
  await getField(page, 'Amount').fill('9,000');
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /^Adjustments/ }).click();
  await expect(page.getByText('Lowers basis')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await enterSale(page);

  const reportText = await saveAndExportReport(page);
  expect(reportText).toContain('Energy credit or rebate $9,000 Adjusted basis $449,000');
  expect(reportText).toContain('Estimated taxable gain $61,000');
});

test('on a phone the figure in the footer scrolls to the result', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof());
  await enterSale(page);
  await getField(page, 'Sale price').click();
  await expect(getTaxableGain(page)).not.toBeInViewport();

  await getButton(page, 'Taxable gain $82,000').click();

  await expect(getTaxableGain(page)).toBeInViewport();
});

test('on a wide screen a referral appears beside the answer that causes it', async ({ page, openHome }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openHome(aHomeWithRoof(), { path: '/sale' });
  await answerYes(page, 'Is anything else unusual?');

  await page.getByRole('checkbox', { name: 'A foreclosure or short sale' }).press('Space');

  await expect(page.getByRole('heading', { name: 'This sale needs a tax professional' })).toBeInViewport();
  await expectAccessible(page);
});

test('the largest amount fits its worksheet line at 320 px with 200% text', async ({ page, openHome }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  const saleEstimates = [aSaleEstimate({ salePriceCents: MAX_AMOUNT_CENTS })];
  await openHome(aHome({ expenses: [anExpense({ amountCents: 1 })], saleEstimates }), { path: '/sale' });
  await setRootFontSize(page, '200%');

  const line = page.getByRole('button', { name: /^Sale price.*\$100,000,000\.00/ });

  await expect.poll(() => line.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  await expect.poll(() => line.getByText('$100,000,000.00').evaluate(countTextLines)).toBe(1);
});

function countTextLines(element: Element) {
  return Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight));
}

test('at desk width, a first estimate shows the questions before any result', async ({ page, openHome }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await openHome(aHomeWithRoof(), { path: '/sale' });

  await expect(page.getByText('Has a spouse died?')).toBeInViewport();
  await expect(getFigure(page, 'Estimated taxable gain')).toHaveText('—');
});

test('returning to the Sale tab after an edit never shows the earlier gain', async ({ page, openHome }) => {
  await openHome(aHome({ expenses: [anExpense()], saleEstimates: [aSaleEstimate()] }), { path: '/sale' });
  const figure = await getFigure(page, 'Estimated taxable gain').elementHandle();
  await openTab(page, 'Overview');
  await addExpense(page, { title: 'New deck', amount: '10,000', date: '5/10/2020' });
  const shownAmounts = await figure!.evaluateHandle((element) => {
    const amounts = new Set<string>();
    const observer = new MutationObserver(() => {
      if (element.checkVisibility({ visibilityProperty: true })) amounts.add(element.textContent);
    });
    observer.observe(document, { subtree: true, attributes: true, characterData: true });
    return amounts;
  });

  await openTab(page, 'Sale estimate');

  await expect.poll(() => shownAmounts.evaluate((amounts) => [...amounts])).toEqual(['$72,000']);
});
