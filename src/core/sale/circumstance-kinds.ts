import type { Absence, MovingReason, SpecialSale } from '../records/sale-circumstances';

interface Wording {
  label: string;
  hint: string;
}

export const ABSENCE_REASONS: Record<Absence['reason'], Wording> = {
  rented: { label: 'Rented out', hint: 'Tenants had the whole home.' },
  elsewhere: { label: 'A second home, or empty', hint: 'You had moved out, or your main home was somewhere else.' },
  temporary: {
    label: 'Away for work or health',
    hint: 'A temporary move for a job, for health or after something unforeseen.',
  },
  service: {
    label: 'Military or government duty',
    hint: 'Uniformed, Foreign Service, intelligence or Peace Corps duty of over 90 days, at least 50 miles away or in ordered quarters.',
  },
  care: { label: 'In a care home', hint: 'In a licensed facility, and unable to manage alone.' },
  ex_spouse: { label: 'An ex-spouse lived there', hint: 'Under a divorce decree or separation agreement.' },
};

/** The first three are the safe harbors of 26 CFR 1.121-3. */
export const MOVING_REASONS: Record<MovingReason, Wording> = {
  work: {
    label: 'A job move',
    hint: 'While you lived there, someone in the household got a workplace at least 50 miles farther away.',
  },
  health: {
    label: 'Health',
    hint: 'To get or give treatment or care for someone in the family, or on a doctor’s advice.',
  },
  unforeseen: {
    label: 'Something unforeseen',
    hint: 'A death, a divorce, a lost job, a pay cut that left basic costs unaffordable, twins, or a disaster.',
  },
  other_hardship: {
    label: 'Another pressing reason',
    hint: 'It may qualify, depending on the facts. Wanting a better home never does.',
  },
};

/** Sales that the app does not model. Each hint says why. */
export const SPECIAL_SALES: Record<SpecialSale, Wording> = {
  like_kind_exchange: {
    label: 'A like-kind (1031) exchange',
    hint: 'Getting or giving up the home in an exchange carries basis between properties, and can bar the exclusion.',
  },
  foreclosure: {
    label: 'A foreclosure or short sale',
    hint: 'The price depends on the loan’s terms, and forgiven debt may be income.',
  },
  installment_sale: {
    label: 'The buyer pays you over several years',
    hint: 'In an installment sale the gain is spread over the payments, on Form 6252.',
  },
  land_sold_apart: {
    label: 'Land or a part interest sold apart',
    hint: 'Separate sales share one basis and one exclusion.',
  },
  destroyed: {
    label: 'The home was destroyed or condemned',
    hint: 'The payout counts as a sale, and buying a replacement can postpone the gain.',
  },
  co_owner_death: {
    label: 'A co-owner other than your spouse died',
    hint: 'How much of the basis steps up depends on who paid for the home.',
  },
  ownership_changed: {
    label: 'You took over the share of someone other than a spouse, or bought the home back',
    hint: 'Each share or purchase has its own basis and dates, as when you inherit a part and buy out the other heirs.',
  },
  gifted_rental: {
    label: 'Whoever gave it to you had rented it out',
    hint: 'The giver’s depreciation passes to you with their basis, and can be taxed when you sell.',
  },
  expatriate: {
    label: 'You gave up US citizenship or a green card',
    hint: 'The expatriate tax can bar the exclusion.',
  },
};
