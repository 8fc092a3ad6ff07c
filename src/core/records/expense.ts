import * as z from 'zod';

import { cents, id, partialDate, text, versionShape } from './fields';

export const MAX_TITLE_LENGTH = 80;
export const MAX_CONTRACTOR_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;

export const categorySchema = z.enum([
  'roofing',
  'hvac',
  'plumbing',
  'electrical',
  'kitchen',
  'bath',
  'additions',
  'exterior',
  'landscaping',
  'energy',
  'flooring',
  'other',
]);

export const classificationSchema = z.enum(['improvement', 'repair', 'unsure']);

/** Null where the helper had no need to ask. */
const answer = z.boolean().nullable();

export const helperAnswersSchema = z.strictObject({
  addsValue: answer,
  prolongsLife: answer,
  adaptsToNewUse: answer,
  restoresCondition: answer,
  partOfRemodel: answer,
  /** The work repaired storm, fire or flood damage. It is asked after the five questions. */
  repairsCasualty: answer,
});

export const expenseSchema = z.strictObject({
  id,
  propertyId: id,
  ...versionShape,
  title: text(MAX_TITLE_LENGTH),
  date: partialDate,
  amountCents: cents,
  category: categorySchema,
  contractor: text(MAX_CONTRACTOR_LENGTH).nullable(),
  notes: text(MAX_NOTES_LENGTH).nullable(),
  classification: classificationSchema,
  helperAnswers: helperAnswersSchema.nullable(),
  /** The amount is from memory. */
  estimated: z.boolean(),
  /** A return or refund. It lowers the basis when it is classified as an improvement. */
  moneyBack: z.boolean(),
  /** When the work was replaced or removed, which takes it out of the basis. */
  replacedDate: partialDate.nullable(),
  projectId: id.nullable(),
  /** Shared by the rows of one import, so that it can be undone. */
  importId: id.nullable(),
});

export type Expense = z.infer<typeof expenseSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Classification = z.infer<typeof classificationSchema>;
export type HelperAnswers = z.infer<typeof helperAnswersSchema>;

export const CATEGORY_LABELS: Record<Category, string> = {
  roofing: 'Roofing',
  hvac: 'HVAC',
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  kitchen: 'Kitchen',
  bath: 'Bath',
  additions: 'Additions',
  exterior: 'Exterior',
  landscaping: 'Landscaping',
  energy: 'Energy',
  flooring: 'Flooring',
  other: 'Other',
};

/** The classification as lists and exports show it. */
export type Standing = Classification | 'replaced';

export const STANDING_LABELS: Record<Standing, string> = {
  improvement: 'Improvement',
  repair: 'Repair',
  unsure: 'Unsure',
  replaced: 'Replaced',
};

export function standingOf(expense: Pick<Expense, 'classification' | 'replacedDate'>): Standing {
  return expense.classification === 'improvement' && expense.replacedDate !== null
    ? 'replaced'
    : expense.classification;
}

export function signedAmountCents(expense: Pick<Expense, 'amountCents' | 'moneyBack'>): number {
  return expense.moneyBack ? 0 - expense.amountCents : expense.amountCents;
}

export function sumSignedCents(expenses: readonly Expense[]): number {
  return expenses.reduce((totalCents, expense) => totalCents + signedAmountCents(expense), 0);
}
