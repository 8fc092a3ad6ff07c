import type { ClosingCostKind } from '../records/closing-cost';
import type { CostCatalog } from './cost-catalog';

/** A cost counts if a cash buyer would have paid it too (Pub. 551, Settlement costs). */
export const CLOSING_COSTS: CostCatalog<ClosingCostKind> = {
  kinds: {
    title: {
      label: 'Title fees',
      hint: 'The title search and your own title policy, but not the lender’s.',
      statementNames: ['Owner’s title insurance', 'Title search', 'Abstract'],
      counts: true,
    },
    recording: {
      label: 'Recording',
      hint: 'The county’s fee for recording the deed.',
      statementNames: ['Recording fees', 'Government recording charges'],
      counts: true,
    },
    transfer_tax: {
      label: 'Transfer tax',
      hint: 'Tax on the deed that you paid, but not a tax on the mortgage.',
      statementNames: ['Transfer taxes', 'Tax stamps'],
      counts: true,
    },
    legal: {
      label: 'Legal',
      hint: 'A lawyer’s work on the contract, deed or title.',
      statementNames: ['Attorney fee', 'Deed preparation'],
      counts: true,
    },
    settlement: {
      label: 'Settlement fee',
      hint: 'The closing agent’s own fee. Leave out any part that was for the loan.',
      statementNames: ['Settlement agent fee', 'Closing fee', 'Escrow fee', 'Notary'],
      counts: true,
    },
    survey: {
      label: 'Survey',
      hint: 'Having the lot measured.',
      statementNames: ['Survey fee'],
      counts: true,
    },
    inspection: {
      label: 'Inspection',
      hint: 'One that you ordered for yourself. It probably counts, though the IRS’s list does not name it.',
      statementNames: ['Home inspection fee', 'Pest inspection fee'],
      counts: true,
    },
    buyer_agent: {
      label: 'Your own agent',
      hint: 'Commission that you paid as the buyer.',
      statementNames: ['Real estate commission'],
      counts: true,
    },
    utility_connection: {
      label: 'Utility connection',
      hint: 'Installing water, sewer, gas or power service.',
      statementNames: ['Connection fee', 'Tap fee'],
      counts: true,
    },
    seller_debts: {
      label: 'Seller’s bills that you paid',
      hint: 'What the seller owed and never paid you back.',
      statementNames: ['Back taxes', 'Seller’s liens'],
      counts: true,
    },
    other: {
      label: 'Other',
      hint: 'It counts if you would have paid it even with no mortgage.',
      statementNames: [],
      counts: true,
    },
    loan_fees: {
      label: 'Loan fees',
      hint: 'The cost of getting a mortgage is not part of the home’s cost.',
      statementNames: ['Origination', 'Points', 'Underwriting', 'Appraisal', 'Credit report', 'Mortgage insurance'],
      counts: false,
    },
    lender_title: {
      label: 'Lender’s title insurance',
      hint: 'It protects the lender, so it is a cost of the loan.',
      statementNames: ['Lender’s title policy', 'Loan policy'],
      counts: false,
    },
    prepaid: {
      label: 'Prepaid items',
      hint: 'These are costs of living in the home, paid ahead.',
      statementNames: ['Prepaid interest', 'Homeowner’s insurance', 'Property taxes', 'HOA dues', 'Home warranty'],
      counts: false,
    },
    escrow_deposit: {
      label: 'Escrow deposit',
      hint: 'Money set aside for later tax and insurance bills is not part of the home’s cost.',
      statementNames: ['Initial escrow payment at closing', 'Reserves deposited with lender'],
      counts: false,
    },
  },
  wordings: [
    [/\b(lenders?|loan|mortgagees?) (title|policy)|\btitle .*\blenders?\b/, 'lender_title'],
    [/\b(back|delinquent|sellers) (\w+ ){0,2}(tax|lien|bill|dues|debt)/, 'seller_debts'],
    [/\bescrow (agent|company|fee|service|charge)/, 'settlement'],
    [/\b(escrows?|impounds?|reserves)\b/, 'escrow_deposit'],
    [/\bpre ?paids?\b|\b(interest|dues|warranty|rent)\b|\b(hoa|condo) fees?\b/, 'prepaid'],
    [/\b(property|real estate|school|county|city|town) tax(es)?\b(?! stamps)/, 'prepaid'],
    [/\b(home ?owners?|home|hazard|fire|flood) (insurance|premium)|^insurance( premium)?$/, 'prepaid'],
    [/\b(loans?|lenders?|mortgage|origination|points?|underwriting|application|pmi|mip|assumption)\b/, 'loan_fees'],
    [
      /\b(appraisal|credit (report|check)|flood|tax (service|monitoring|status)|funding fee|rate lock|refinanc)/,
      'loan_fees',
    ],
    [/\b(settlement (agent|fee)|closing fee|notary)/, 'settlement'],
    [/\b(attorneys?|lawyers?|legal|deed prep\w*)\b/, 'legal'],
    [/\b(transfer|conveyance|excise|deed) tax|\bstamps?\b/, 'transfer_tax'],
    [/\b(title|abstract)\b/, 'title'],
    [/\brecording\b/, 'recording'],
    [/\bsurvey/, 'survey'],
    [/\binspect/, 'inspection'],
    [/\b(commission|realtor|buyers (agent|broker))/, 'buyer_agent'],
    [/\b(connection|hook ?up|tap fee)/, 'utility_connection'],
  ],
};
