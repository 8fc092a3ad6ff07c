import type { AdjustmentKind } from '../../core/records/adjustment';

/** The empty list suggests these kinds, and the editor offers them first. */
export const COMMON_KINDS: readonly { kind: AdjustmentKind; question: string }[] = [
  { kind: 'energy_credit', question: 'Did you get money back for solar panels, a heat pump or windows?' },
  { kind: 'insurance_payout', question: 'Did an insurer pay for damage to the home?' },
  { kind: 'depreciation', question: 'Did you rent it out, or claim a home office?' },
  { kind: 'special_assessment', question: 'Did your town or condo association bill you for an improvement?' },
];
