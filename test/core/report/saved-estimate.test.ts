// The property can be edited after an estimate is saved. The report must then agree with the Sale estimate screen.
import { JSDOM } from 'jsdom';

import { renderReportHtml } from '../../../src/core/report/sections/report-html';
import { EVERYTHING } from '../../../src/core/report/selection';
import { recordsOf, type Owner } from '../../support/sales';

function renderReportText(owner: Owner) {
  const { home, sale } = recordsOf(owner);
  const parts = renderReportHtml({ ...home, saleEstimates: [sale] }, EVERYTHING, '2027-01-07', null);
  return JSDOM.fragment(parts.join('')).textContent;
}

test.each([
  ['2010-06-15', 'Yes'],
  ['2024-06-15', 'No'],
])('with a purchase on %s, a saved 2-of-5 confirmation reads %s', (purchaseDate, expected) => {
  const text = renderReportText({ property: { purchaseDate }, expenses: [], sale: { ownershipUseMet: true } });
  expect(text).toContain(`Confirmed 2 of the last 5 years of ownership and use${expected}`);
});

test('an estimate dated before the purchase has no figures', () => {
  const text = renderReportText({ property: { purchaseDate: '2025-07-01' }, expenses: [] });
  expect(text).toContain('the sale date is not after the purchase date');
  expect(text).not.toContain('Estimated taxable gain');
});

test.each(['ownership_changed', 'gifted_rental'] as const)('%s gets a referral in place of figures', (specialSale) => {
  const text = renderReportText({ specialSales: [specialSale] });
  expect(text).toContain('It needs a tax professional');
  expect(text).not.toContain('Estimated taxable gain');
});
