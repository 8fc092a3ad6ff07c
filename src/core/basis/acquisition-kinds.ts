import type { Acquisition } from '../records/property-history';

interface Prompt {
  label: string;
  hint: string;
}

export interface AmountPrompt extends Prompt {
  field: Extract<keyof Acquisition, `${string}Cents`>;
  required: boolean;
}

/** What to ask for one way of getting a home. Whatever it does not ask for is stored as null or empty. */
export interface AcquisitionKindInfo extends Prompt {
  /** What the property's `purchaseDate` means. */
  date: Prompt;
  /** What the property's `purchasePriceCents` means. */
  price: Prompt;
  amounts: readonly AmountPrompt[];
  earlierCosts: Prompt | null;
  /** Optional wherever it is asked. */
  earlierOwnerSinceDate: Prompt | null;
  source: string;
}

const FROM_A_GIVER = {
  amounts: [
    {
      field: 'valueCents',
      required: true,
      label: 'Market value when you got it',
      hint: 'A fair estimate will do. It matters only if you sell at a loss or gift tax was paid.',
    },
    {
      field: 'giftTaxCents',
      required: false,
      label: 'Gift tax the giver paid',
      hint: 'Rarely any. It is on the giver’s Form 709.',
    },
    {
      field: 'annualExclusionCents',
      required: false,
      label: 'Annual exclusion on that gift',
      hint: 'Needed only if gift tax was paid. It is on the same form.',
    },
  ],
  earlierCosts: {
    label: 'Giver’s improvements',
    hint: 'Their closing costs, and improvements of theirs that are still part of the home.',
  },
  earlierOwnerSinceDate: {
    label: 'Date the giver got it',
    hint: 'Their years count toward the lower long-term tax rate.',
  },
} as const;

export const ACQUISITION_KINDS: Record<Acquisition['kind'], AcquisitionKindInfo> = {
  bought: {
    label: 'Bought it',
    hint: 'An ordinary purchase.',
    date: { label: 'Purchase date', hint: 'The day you closed.' },
    price: { label: 'Purchase price', hint: 'The full price of the home, including what you borrowed.' },
    amounts: [],
    earlierCosts: null,
    earlierOwnerSinceDate: null,
    source: 'Pub. 523, Worksheet 2, line 4a',
  },
  built: {
    label: 'Built it',
    hint: 'You had the land and built on it.',
    date: { label: 'Date it was finished', hint: 'The day it was ready to live in.' },
    price: { label: 'Cost of the land', hint: 'What you paid for the lot.' },
    amounts: [],
    earlierCosts: {
      label: 'Building costs',
      hint: 'The builder, materials, architect, permits and utility connections. Your own labor does not count.',
    },
    earlierOwnerSinceDate: null,
    source: 'Pub. 523, Worksheet 2, lines 4a and 4d',
  },
  inherited: {
    label: 'Inherited it',
    hint: 'You start from its value when the owner died, not from what they paid.',
    date: { label: 'Date of death', hint: 'The day the person who left it to you died.' },
    price: {
      label: 'Value when inherited',
      hint: 'From the estate tax return if there was one, or else an appraisal. For a death in 2010, ask the executor.',
    },
    amounts: [],
    earlierCosts: null,
    earlierOwnerSinceDate: null,
    source: 'Pub. 523, Home Inherited',
  },
  gift: {
    ...FROM_A_GIVER,
    label: 'It was a gift',
    hint: 'You take over the giver’s basis, not the home’s value.',
    date: { label: 'Date of the gift', hint: 'The day the deed passed to you.' },
    price: { label: 'What the giver paid', hint: 'Their own starting basis, less any depreciation they took.' },
    source: 'Pub. 551, Property Received as a Gift',
  },
  family_sale: {
    ...FROM_A_GIVER,
    label: 'Bought it cheaply from family',
    hint: 'Part sale, part gift. You start from your price or their basis, whichever is more.',
    date: { label: 'Purchase date', hint: 'The day the deed passed to you.' },
    price: { label: 'Purchase price', hint: 'What you paid, including any mortgage you took over.' },
    amounts: [
      {
        field: 'giverPaidCents',
        required: true,
        label: 'What the giver paid',
        hint: 'Your relative’s own starting basis, less any depreciation they took.',
      },
      ...FROM_A_GIVER.amounts,
    ],
    source: '26 CFR 1.1015-4',
  },
  divorce: {
    label: 'Received it in a divorce',
    hint: 'The basis from the marriage carries over to you. A buyout adds nothing.',
    date: { label: 'Date you first became an owner', hint: 'If you bought it together, the day of that purchase.' },
    price: {
      label: 'Original purchase price',
      hint: 'What you or your ex-spouse first paid, without any buyout. For a transfer before July 19, 1984, its value then.',
    },
    amounts: [
      {
        field: 'buyoutCents',
        required: false,
        label: 'Buyout paid to your ex-spouse',
        hint: 'Kept on record, but not counted.',
      },
    ],
    earlierCosts: {
      label: 'Ex-spouse’s improvements',
      hint: 'Work from before you became an owner that is still part of the home.',
    },
    earlierOwnerSinceDate: {
      label: 'Date your ex-spouse got it',
      hint: 'Only if they owned it before you did. Their years count as yours.',
    },
    source: 'Pub. 523, Home Received in Divorce',
  },
};
