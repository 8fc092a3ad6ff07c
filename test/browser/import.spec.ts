import { readFile } from 'node:fs/promises';

import { expectAccessible } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { findSplitWords } from '../support/browser/layout-checks';
import { pickFiles } from '../support/browser/pick-files';
import { getButton, getField, getFigure } from '../support/browser/steps';
import { resizeViewport, setRootFontSize } from '../support/browser/viewport';
import { aHomeWithRoof } from '../support/records';

const BANK_CSV = `Date,Description,Amount
03/14/2021,ACME ROOFING LLC,-2000.00
03/15/2021,SAFEWAY #1234,-80.10
03/16/2021,NETFLIX.COM,-15.49
03/17/2021,SAFEWAY #1234,-42.00
03/18/2021,CHECK 1042,-500.25`;

// The basis before any import is $428,000.
test.beforeEach(({ openHome }) => openHome(aHomeWithRoof(), { path: '/import' }));

test('a workbook is imported, and one tap undoes it', async ({ page }) => {
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await pickFiles(page, 'Choose a file', {
    'House.xlsx': await readFile('test/fixtures/import/workbooks/sheet-per-year.xlsx'),
  });
  await expect(page.getByRole('radio', { name: '2019, 2020 (4 rows)' })).toBeChecked();
  await expectAccessible(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 4 expenses').click();
  await expect(page.getByRole('heading', { name: '4 expenses imported' })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Undo import').click();
  await expect(page.getByText('Import undone. 4 expenses removed.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await expect(getFigure(page, 'Adjusted basis')).toHaveText('$428,000');
});

test('a toast with an action splits no word at 320 px with 200% text', async ({ page }) => {
  await resizeViewport(page, { width: 320, height: 640 });
  await setRootFontSize(page, '200%');
  await pickFiles(page, 'Choose a file', { 'checking.csv': Buffer.from(BANK_CSV) });
  await getButton(page, 'Import 5 expenses').click();

  await getButton(page, 'Undo import').click();

  await expect(getButton(page, 'Put back')).toBeVisible();
  // Not polled, because a poll would pass once the toast has closed.
  expect(await findSplitWords(page)).toEqual([]);
});

test('a bank’s history is narrowed down to the home', async ({ page }) => {
  await pickFiles(page, 'Choose a file', { 'checking.csv': Buffer.from(BANK_CSV) });
  await expect(page.getByText('4 rows do not look like work on a home')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Leave them out').click();
  await getButton(page, 'Narrow down').click();
  await page.getByRole('checkbox', { name: /^CHECK/ }).click();
  await expectAccessible(page);
  await getButton(page, 'Done').click();

  await page.getByRole('radio', { name: 'To import (2)' }).click();
  await getButton(page, 'Change all 2').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Improvement/ }).click();
  await getButton(page, 'Import 2 expenses').click();
  await expect(page.getByText('Your adjusted basis is now $430,500.25.')).toBeVisible();
});

test('a column and a row of a pasted list are corrected by keyboard', async ({ page }) => {
  await getField(page, 'Rows from a spreadsheet or a note').fill(
    'When\tWhat\tBudget\tPaid\n2015\tNew furnace\t4000\t1\nforgot\tNew fence\t1200\t1',
  );
  await getButton(page, 'Read these rows').press('Enter');
  await getButton(page, 'Columns').press('Enter');
  await getButton(page, 'The “Paid” column: Amount').press('Enter');
  await page.getByRole('radio', { name: 'Not imported' }).press('Space');
  await getButton(page, 'The “Budget” column: Not imported').press('Enter');
  await page.getByRole('radio', { name: 'Amount', exact: true }).press('Space');
  await expectAccessible(page);
  await getButton(page, 'Continue').press('Enter');

  await page.getByRole('button', { name: /“forgot” cannot be read as a date/ }).press('Enter');
  await getField(page, 'Date').fill('June 2017');
  await expectAccessible(page);
  await getButton(page, 'Save and include').press('Enter');
  await getButton(page, 'Import 2 expenses').press('Enter');
  await expect(page.getByText('Your adjusted basis is now $433,200.')).toBeVisible();
});
