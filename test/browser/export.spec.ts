import type { Page } from '@playwright/test';

import { DISCLAIMER } from '../../src/core/disclaimer';
import { expectAccessible } from '../support/browser/accessibility';
import { downloadFiles } from '../support/browser/downloads';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/steps';
import { readPdfPages } from '../support/pdf-text';
import { aPdf, aPicture, documentsOf } from '../support/receipts';
import { aHome, aHomeWithRoof, anExpense, aSaleEstimate } from '../support/records';

async function selectBothWithReceipts(page: Page) {
  await page.getByRole('radio', { name: 'Both' }).click();
  await page.getByRole('checkbox', { name: /Include receipts/ }).click();
}

test('Both downloads the report with its exhibits, then the spreadsheet', async ({ page, openHome }) => {
  const roof = anExpense();
  const { documents, files } = documentsOf(
    { expenseId: roof.id, bytes: aPicture() },
    { expenseId: roof.id, bytes: await aPdf(['Paid in full']) },
  );
  await openHome(aHome({ expenses: [roof], documents, saleEstimates: [aSaleEstimate()] }), { files, path: '/export' });
  await selectBothWithReceipts(page);
  await getButton(page, 'From year: Earliest').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '2018' }).click();

  const [pdf, csv] = await downloadFiles(page, 'Export', 2);

  const pages = readPdfPages(pdf!.bytes);
  expect(pages[0]!.text).toMatch(/Adjusted basis \$428,000\.00.*Estimated taxable gain \$82,000\.00/);
  expect(pages[1]!.text).toContain('New roof Roofing Exhibits 1–2 $20,000.00');
  expect(pages.at(-2)!.pictures).toHaveLength(1);
  expect(pages.at(-1)!.text).toContain('Paid in full');
  for (const { text } of pages) expect(text).toContain(DISCLAIMER);
  expect(csv!.bytes.toString()).toContain('New roof,,improvement,20000.00');
  await expect(page.getByText('Your 2 files are ready')).toBeInViewport();
  await expectAccessible(page);
});

test('Cancel downloads nothing, even while a receipt request is pending', async ({ page, openHome }) => {
  const { documents, files } = documentsOf({ bytes: aPicture() });
  await page.route(`**/documents/${documents[0]!.id}`, () => {});
  await openHome(aHome({ documents }), { files, path: '/export' });
  await selectBothWithReceipts(page);
  let downloadCount = 0;
  page.on('download', () => downloadCount++);

  await getButton(page, 'Export').click();
  await expect(page.getByRole('progressbar', { name: 'Adding receipts' })).toBeInViewport({ timeout: 60_000 });
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();

  await expect(page.getByText('The export was canceled.')).toBeVisible();
  expect(downloadCount).toBe(0);
});

test('Cancel does not wait for a PDF worker whose download has stalled', async ({ page, context, openHome }) => {
  await context.route(/pdf-worker/, () => {});
  await openHome(aHomeWithRoof(), { path: '/export' });
  await getButton(page, 'Export').click();
  await expect(page.getByRole('progressbar', { name: 'Laying out the report' })).toBeVisible({ timeout: 60_000 });

  await getButton(page, 'Cancel').click();

  await expect(page.getByText('The export was canceled.')).toBeVisible();
});

test('an export can be retried after the PDF worker fails to load', async ({
  page,
  context,
  openHome,
  pageProblems,
}) => {
  await context.route(/pdf-worker/, (route) => route.abort());
  await openHome(aHomeWithRoof(), { path: '/export' });
  await getButton(page, 'Export').click();
  await expect(page.getByRole('alert')).toHaveText(/That did not work/, { timeout: 60_000 });
  await expect.poll(() => pageProblems.splice(0)).toEqual([expect.stringContaining('The PDF worker failed to start.')]);

  await context.unroute(/pdf-worker/);
  const [pdf] = await downloadFiles(page, 'Export');

  expect(readPdfPages(pdf!.bytes)[0]!.text).toContain('Adjusted basis $428,000.00');
});

test('an export in a hidden tab does not wait for timers', async ({ page, openHome }) => {
  await openHome(aHomeWithRoof(), { path: '/export' });
  await page.getByRole('radio', { name: 'CSV' }).click();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    Object.defineProperty(window, 'setTimeout', { value: () => 0 });
  });

  const [csv] = await downloadFiles(page, 'Export');

  expect(csv!.bytes.toString()).toContain('New roof');
});

test('text outside the PDF font is embedded as images within its column', async ({ page, openHome }) => {
  const expenses = [
    anExpense({ title: 'New roof 🏠', contractor: '王氏屋顶工程公司'.repeat(8) }),
    anExpense({ title: 'شركة النور', contractor: 'Nguyễn & Ольга', date: '2019' }),
  ];
  await openHome(aHome({ expenses }), { path: '/export' });

  const [pdf] = await downloadFiles(page, 'Export');

  const { text, pictures, runs } = readPdfPages(pdf!.bytes)[1]!;
  expect(text).toMatch(/New roof.*Nguyễn & Ольга/);
  expect(pictures.length).toBeGreaterThan(3);
  const nextColumnX = runs.find((run) => run.text === 'Category')!.x;
  expect(Math.max(...pictures.map(({ right }) => right))).toBeLessThan(nextColumnX);
});
