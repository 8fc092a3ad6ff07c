import type { AdjustmentKind } from '../records/adjustment';

export interface AdjustmentKindInfo {
  label: string;
  hint: string;
  /** Whether it raises the basis, lowers it, or is only kept on record. */
  sign: 1 | -1 | 0;
  /** `credit` counts only while its expense does. `related` names an expense for the record. */
  tie?: 'credit' | 'related';
  source: string;
}

export const ADJUSTMENT_KINDS: Record<AdjustmentKind, AdjustmentKindInfo> = {
  energy_credit: {
    label: 'Energy credit or rebate',
    hint: 'A federal tax credit, or a utility or government rebate, for work such as solar panels, a heat pump or windows.',
    sign: -1,
    tie: 'credit',
    source: 'Pub. 523, Worksheet 2, line 5e',
  },
  insurance_payout: {
    label: 'Insurance payout',
    hint: 'What an insurer paid or will pay for damage to the home. Leave out payments for belongings and living costs.',
    sign: -1,
    tie: 'related',
    source: 'Pub. 523, Worksheet 2, line 5c',
  },
  casualty_loss: {
    label: 'Casualty loss deducted',
    hint: 'Storm, fire or flood damage that you deducted on a tax return, on Form 4684.',
    sign: -1,
    tie: 'related',
    source: 'Pub. 523, Worksheet 2, line 5b',
  },
  depreciation: {
    label: 'Depreciation',
    hint: 'The yearly write-off for renting out the home or for a home office. It is on Schedule E or Form 8829 of your returns.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, line 5a',
  },
  unit_depreciation: {
    label: 'Depreciation on a separate unit',
    hint: 'The write-off for a part outside your own living space, such as the other half of a duplex.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, line 5a; 26 CFR 1.121-1(e)',
  },
  unclaimed_depreciation: {
    label: 'Depreciation never claimed',
    hint: 'A write-off that you could have taken lowers the basis all the same. Keep the returns that show you did not take it.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, line 5a; 26 U.S.C. 1250(b)(3)',
  },
  seller_paid_points: {
    label: 'Seller-paid points',
    hint: 'Points on your mortgage that the seller paid. If you bought before April 4, 1994, enter them only if you deducted them.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, line 5h',
  },
  seller_credit: {
    label: 'Seller credit or agent’s rebate',
    hint: 'Money back when you bought, including property tax of yours that the seller paid.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, line 5g; Pub. 551, Decreases to Basis',
  },
  easement: {
    label: 'Easement payment',
    hint: 'Money that you received for a right of way or a conservation restriction.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, line 5d',
  },
  postponed_gain: {
    label: 'Gain postponed before 1997',
    hint: 'Gain from a home sold before May 7, 1997 that you rolled into this one. It is on that year’s Form 2119.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, line 5l',
  },
  adoption_credit: {
    label: 'Adoption credit',
    hint: 'An adoption credit, or tax-free aid from an employer, that paid for an improvement.',
    sign: -1,
    tie: 'credit',
    source: 'Pub. 523, Worksheet 2, line 5f',
  },
  canceled_debt: {
    label: 'Forgiven mortgage debt',
    hint: 'Mortgage debt that was canceled and that you left out of your income, on Form 982.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, line 5i',
  },
  other_decrease: {
    label: 'Other decrease',
    hint: 'Such as sales tax on the home that you deducted, or the value of temporary housing from your builder.',
    sign: -1,
    source: 'Pub. 523, Worksheet 2, lines 5j and 5k',
  },
  special_assessment: {
    label: 'Special assessment',
    hint: 'What a town or condo association charged you for an improvement, such as a sidewalk, a sewer line or a new roof.',
    sign: 1,
    source: 'Pub. 523, Worksheet 2, line 4f',
  },
  casualty_repair: {
    label: 'Damage put right',
    hint: 'The cost of restoring the home after a storm, fire or flood, unless you already logged it as an improvement.',
    sign: 1,
    source: 'Pub. 523, Worksheet 2, line 4e',
  },
  title_defense: {
    label: 'Title, zoning or impact fees',
    hint: 'Legal fees to defend your title, zoning costs and impact fees.',
    sign: 1,
    source: 'Pub. 551, Increases to Basis',
  },
  upkeep_assessment: {
    label: 'Assessment for upkeep',
    hint: 'A charge for maintenance, repairs or interest is kept on record, but does not change the basis.',
    sign: 0,
    source: 'Pub. 551, Assessments for Local Improvements',
  },
};

export const LAST_DAY_OF_EXCLUDABLE_DEPRECIATION = '1997-05-06';

/** These kinds belong to the purchase, whatever date their record has. */
export function isPurchaseAdjustment(kind: AdjustmentKind): boolean {
  return kind === 'seller_paid_points' || kind === 'seller_credit' || kind === 'postponed_gain';
}

export function isDepreciation(kind: AdjustmentKind): boolean {
  return kind === 'depreciation' || kind === 'unit_depreciation' || kind === 'unclaimed_depreciation';
}
