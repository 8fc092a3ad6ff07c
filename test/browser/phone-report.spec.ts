// Phones print the report's HTML in a web view. Chromium's page.pdf() is the closest equivalent without a device.
import type { Page } from '@playwright/test';

import { DISCLAIMER } from '../../src/core/disclaimer';
import type { PropertyRecords } from '../../src/core/records/property-records';
import { createVolume } from '../../src/core/report/pdf/volume';
import { renderReportHtml } from '../../src/core/report/sections/report-html';
import { EVERYTHING } from '../../src/core/report/selection';
import { expect, test } from '../support/browser/fixtures';
import { readPdfPages } from '../support/pdf-text';
import { aHome, aHomeWithRoof, aLargeHome, anExpense, aSaleEstimate } from '../support/records';

async function printReport(page: Page, home: PropertyRecords) {
  const volume = await createVolume();
  for (const html of renderReportHtml(home, EVERYTHING, '2027-01-07', null)) {
    await page.setContent(html);
    await volume.addPrinted(await page.pdf({ preferCSSPageSize: true }));
  }
  return readPdfPages(await volume.finish('Report', null));
}

test('the summary is a US Letter page with the basis and the taxable gain', async ({ page }) => {
  const [summary] = await printReport(page, aHome({ ...aHomeWithRoof(), saleEstimates: [aSaleEstimate()] }));
  expect(summary).toMatchObject({ width: 612, height: 792 });
  expect(summary!.text).toMatch(/Adjusted basis \$428,000\.00.*Estimated taxable gain \$82,000\.00/);
});

test('a long table repeats its header and stays clear of the footer', async ({ page }) => {
  const pages = await printReport(page, aLargeHome(120));
  expect(pages.flatMap(({ text }) => text.match(/Job \d+:/g) ?? [])).toHaveLength(120);
  pages.forEach(({ runs, text }, index) => {
    const footerText = runs.filter(({ y }) => y < 60).map((run) => run.text);
    expect(footerText).toEqual([DISCLAIMER, 'Report', `Page ${index + 1} of ${pages.length}`]);
    if (text.includes('Job ')) expect(text).toContain('Date Description Category');
  });
});

test('markup and unbroken words print as text within the margins', async ({ page }) => {
  const expense = anExpense({ title: 'M'.repeat(80), contractor: '<script>document.body.remove()</script>' });
  const { text, runs } = (await printReport(page, aHome({ expenses: [expense] })))[1]!;
  expect(text.replaceAll(' ', '')).toContain(`${expense.title}${expense.contractor}`);
  expect(runs.filter(({ x, width }) => x < 47 || x + width > 565)).toEqual([]);
});
