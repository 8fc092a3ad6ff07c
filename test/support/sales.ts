import type { AdjustmentKind } from '../../src/core/records/adjustment';
import type { Property } from '../../src/core/records/property';
import { PLAIN_HISTORY, type Acquisition, type Share, type SpouseDeath } from '../../src/core/records/property-history';
import type { PropertyRecords } from '../../src/core/records/property-records';
import { PLAIN_CIRCUMSTANCES, type Absence, type SaleCircumstances } from '../../src/core/records/sale-circumstances';
import { estimateSale } from '../../src/core/sale/estimate-sale';
import type { Sale } from '../../src/core/sale/sale-result';
import { aHome, anAdjustment, anExpense, aProperty, aSaleEstimate, dollars } from './records';

/**
 * How an owner differs from the plain one: single, bought on 2010-06-15 for $400,000 with $8,000 of closing costs, a
 * $20,000 roof in 2018, sold on 2025-06-30 for $800,000 less $40,000. That gain is $332,000, and $82,000 is taxable.
 */
export interface Owner extends Partial<SaleCircumstances>, Partial<Pick<PropertyRecords, 'expenses' | 'adjustments'>> {
  property?: Partial<Property>;
  acquisition?: Partial<Acquisition>;
  share?: Share;
  spouseDeath?: SpouseDeath | null;
  sale?: Partial<Sale>;
}

export const JOINT = { filingStatus: 'married_joint' } as const;

export function recordsOf(owner: Owner) {
  const { property, acquisition, share, spouseDeath = null, expenses, adjustments, sale, ...circumstances } = owner;
  const history = {
    acquisition: { ...PLAIN_HISTORY.acquisition, ...acquisition },
    share: share ?? PLAIN_HISTORY.share,
    spouseDeath,
  };
  return {
    home: aHome({ property: aProperty({ history, ...property }), expenses: expenses ?? [anExpense()], adjustments }),
    sale: aSaleEstimate({ circumstances: { ...PLAIN_CIRCUMSTANCES, ...circumstances }, ...sale }),
  };
}

export function figuresFor(owner: Owner = {}) {
  const { home, sale } = recordsOf(owner);
  const result = estimateSale(home, sale);
  if (result.kind === 'referral') throw new Error('Expected figures, and got a referral');
  return result;
}

export function away(reason: Absence['reason'], fromDate: string, toDate: string | null = null): Absence {
  return { reason, fromDate, toDate };
}

export function livedBut(...absences: Absence[]) {
  return { movedInDate: null, absences };
}

export function spouseFrom(movedInDate: string, ...absences: Absence[]) {
  return { livedThere: true, ownedSinceDate: null, movedInDate, absences };
}

export function died(date: string, value: number, title: SpouseDeath['title'] = 'joint'): SpouseDeath {
  return { date, title, valueCents: dollars(value), remarried: false };
}

export function adjusted(kind: AdjustmentKind, amount: number, date = '2019', expenseId: string | null = null) {
  return anAdjustment({ kind, amountCents: dollars(amount), date, expenseId });
}
