import fc from 'fast-check';

import { adjustedBasis } from '../../../src/core/basis/adjusted-basis';
import { expenseEffect } from '../../../src/core/basis/expense-effect';
import { parseTypedMoney } from '../../../src/core/money';
import { estimateSale } from '../../../src/core/sale/estimate-sale';
import { saleFormSchema } from '../../../src/core/sale/form/read-sale';
import { toTypedSale } from '../../../src/core/sale/form/typed-sale';
import type { WorksheetLine } from '../../../src/core/worksheet';
import { anExpense } from '../../support/records';
import { figuresFor, recordsOf, type Owner } from '../../support/sales';
import { owners } from './generated-owners';

function forEveryOwner(name: string, check: (owner: Owner) => void) {
  test(name, () => fc.assert(fc.property(owners, check), { seed: 523, numRuns: 150 }));
}

const atPrice = (owner: Owner, salePriceCents: number) =>
  figuresFor({ ...owner, sale: { ...owner.sale, salePriceCents } });

function expectToAddUp(lines: readonly WorksheetLine[]) {
  let running = 0;
  for (const { role, label, amountCents } of lines) {
    expect(Number.isSafeInteger(amountCents)).toBe(true);
    if (role === 'start' || role === 'add') running += amountCents!;
    if (role === 'subtract') running -= amountCents!;
    if (role !== 'total') continue;
    if (label.startsWith('Loss')) return expect(amountCents).toBe(-running);
    expect([label, amountCents]).toEqual([label, running]);
  }
}

forEveryOwner('every worksheet adds up, in whole cents', (owner) => {
  const { basis, lines, tax } = figuresFor(owner);
  [basis.lines, lines, tax!.lines].forEach(expectToAddUp);
});

forEveryOwner('the exclusion stays within the limit and the eligible gain', (owner) => {
  const figures = figuresFor(owner);
  const { excludedCents, exclusionLimitCents, depreciationGainCents, nonqualifiedGainCents } = figures;
  const isCouple = owner.property?.filingStatus === 'married_joint' || owner.spouseDeath !== null;
  expect(Math.min(excludedCents, depreciationGainCents, nonqualifiedGainCents)).toBeGreaterThanOrEqual(0);
  expect(excludedCents).toBeLessThanOrEqual(exclusionLimitCents);
  expect(exclusionLimitCents).toBeLessThanOrEqual(isCouple ? 500_000_00 : 250_000_00);
  expect(figures.taxableCents).toBeGreaterThanOrEqual(depreciationGainCents + nonqualifiedGainCents);
});

forEveryOwner('the tax is between nothing and 40.8% of the taxable gain', (owner) => {
  const { tax, taxableCents } = figuresFor(owner);
  expect(tax!.totalCents).toBeGreaterThanOrEqual(0);
  expect(tax!.totalCents).toBeLessThanOrEqual(0.408 * taxableCents + 2);
});

forEveryOwner('a higher price never lowers the taxable gain', (owner) => {
  const higher = atPrice(owner, owner.sale!.salePriceCents! + 5_000_00);
  expect(higher.taxableCents).toBeGreaterThanOrEqual(figuresFor(owner).taxableCents);
});

forEveryOwner('tax starts exactly above the price that is given', (owner) => {
  const title = figuresFor(owner).aids.find(({ key }) => key === 'tax-free-price')!.title;
  const { value: cents } = parseTypedMoney(title.slice(title.indexOf('$'))) as { value: number };
  expect(atPrice(owner, cents).taxableCents).toBe(0);
  expect(atPrice(owner, cents + 100).taxableCents).toBeGreaterThan(0);
});

forEveryOwner('a repair, and the order of the rows, change nothing', (owner) => {
  const expenses = [...owner.expenses!, anExpense({ classification: 'repair' })].reverse();
  const adjustments = [...owner.adjustments!].reverse();
  expect(figuresFor({ ...owner, expenses, adjustments }).lines).toEqual(figuresFor(owner).lines);
});

forEveryOwner('an improvement adds to the basis what its editor says that it adds', (owner) => {
  const { home } = recordsOf(owner);
  const before = adjustedBasis(home).adjustedBasisCents;
  fc.pre(before > 0);
  const added = anExpense();
  const after = adjustedBasis({ ...home, expenses: [...home.expenses, added] }).adjustedBasisCents;
  expect(Math.abs(after - before - expenseEffect(home.property, added).countedCents)).toBeLessThanOrEqual(1);
});

forEveryOwner('Form 8949 and Form 4797 together carry the taxable gain', (owner) => {
  const { reporting, separateUnit, taxableCents } = figuresFor(owner);
  expect(reporting.form8949.gainCents + (separateUnit?.taxableCents ?? 0)).toBe(taxableCents);
});

forEveryOwner('a saved estimate gives the same figures on its screen as in the report', (owner) => {
  const { home, sale } = recordsOf(owner);
  const reopened = saleFormSchema(home.property, '2027-01-07').parse(toTypedSale(sale, '2027-01-07', () => 'id'));
  expect(estimateSale(home, reopened)).toEqual(estimateSale(home, sale));
});
