import { costCounts, type CostCatalog } from '../basis/cost-catalog';
import { prorate } from '../basis/share';
import type { SellingExpense, SellingExpenseKind } from '../records/sale-estimate';

/** Pub. 523, Worksheet 2, lines 2a to 2e. */
export const SELLING_EXPENSES: CostCatalog<SellingExpenseKind> = {
  kinds: {
    commission: {
      label: 'Agent commission',
      hint: 'For both sides’ agents.',
      statementNames: ['Real estate commission', 'Broker fees'],
      counts: true,
    },
    transfer_tax: {
      label: 'Transfer tax',
      hint: 'Tax on the deed that you pay as the seller.',
      statementNames: ['Transfer taxes', 'Tax stamps', 'Excise tax'],
      counts: true,
    },
    staging: {
      label: 'Staging',
      hint: 'Staging, photographs and other advertising.',
      statementNames: ['Staging', 'Marketing'],
      counts: true,
    },
    legal: {
      label: 'Legal',
      hint: 'A lawyer’s work on the sale.',
      statementNames: ['Attorney fee', 'Deed preparation'],
      counts: true,
    },
    title: {
      label: 'Title and settlement fees',
      hint: 'What you pay to the title company or closing agent.',
      statementNames: ['Owner’s title insurance', 'Settlement fee', 'Escrow fee', 'Recording fees'],
      counts: true,
    },
    buyer_costs: {
      label: 'Buyer’s costs that you pay',
      hint: 'The buyer’s points, loan charges or closing costs.',
      statementNames: ['Seller credit', 'Seller concessions'],
      counts: true,
    },
    other: {
      label: 'Other',
      hint: 'It counts if you pay it only because you are selling.',
      statementNames: [],
      counts: true,
    },
    mortgage_payoff: {
      label: 'Mortgage payoff',
      hint: 'Paying off a loan lowers your check at closing, but never your gain.',
      statementNames: ['Payoff of first mortgage loan', 'Home equity line'],
      counts: false,
    },
    owner_bills: {
      label: 'Property tax, dues or moving',
      hint: 'These are your own living costs, even when they are settled at closing.',
      statementNames: ['County taxes', 'HOA dues', 'Final water bill'],
      counts: false,
    },
    fix_up: {
      label: 'Fixing up to sell',
      hint: 'Painting and mending before a sale are repairs. Log a real improvement as an expense instead.',
      statementNames: ['Repairs', 'Cleaning'],
      counts: false,
    },
  },
  wordings: [
    [/\b(pay ?offs?|(paid|paying) off)\b/, 'mortgage_payoff'],
    [/\b(transfer|conveyance|excise|deed) tax|\bstamps?\b/, 'transfer_tax'],
    [/\b(property|real estate|school|county|city|town) tax/, 'owner_bills'],
    [/\b(dues|(hoa|condo) fees?|moving|movers?|utilities|water bill)\b/, 'owner_bills'],
    [/\b(commissions?|realtor|broker|brokerage)\b/, 'commission'],
    [/\b(buyers?|concessions?|seller credit)\b/, 'buyer_costs'],
    [/\b(mortgages?|mtg|heloc|home equity|loans?|liens?)\b/, 'mortgage_payoff'],
    [/\b(stag(ing|er)|advertis|marketing|photo)/, 'staging'],
    [/\b((re)?paint|repair|clean|fix(ing|es)?\b|handyman)/, 'fix_up'],
    [/\b(attorneys?|lawyers?|legal|deed prep\w*)\b/, 'legal'],
    [/\b(title|settlement|escrow fee|closing fee|recording|notary)\b/, 'title'],
  ],
};

export function sellingExpenseCents(line: SellingExpense, salePriceCents: number): number {
  return line.rateBasisPoints === null ? line.amountCents : prorate(salePriceCents, line.rateBasisPoints, 10_000);
}

export function countedSellingExpenses(lines: readonly SellingExpense[]): SellingExpense[] {
  return lines.filter((line) => costCounts(SELLING_EXPENSES, line));
}
