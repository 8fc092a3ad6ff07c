import * as z from 'zod';

import { isNeverCounted, suggestForTitle, type Suggestion } from '../classification/suggest';
import type { PartialDate } from '../dates';
import { parseTypedMoney } from '../money';
import {
  categorySchema,
  classificationSchema,
  helperAnswersSchema,
  MAX_CONTRACTOR_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type Category,
  type Classification,
  type Expense,
  type HelperAnswers,
} from '../records/expense';
import type { Fields } from '../records/fields';
import type { Project } from '../records/project';
import { failure, type Result } from '../result';
import { typedDateOf } from '../typed-date';
import { orBlank, typedField, typedLine, typedMoneyOf, typedParagraphs } from '../typed-fields';
import { typedExpenseDate, typedReplacedDate, type ExpenseDateLimits } from './expense-date';
import { describeWork, typedProjectName } from './projects';

/** Stands for a project that is named in the form and saved with the expense. */
export const NEW_PROJECT = 'new';

export interface ExpenseValues {
  title: string;
  amount: string;
  date: string;
  /** Null until the owner chooses. Until then it follows the title, as does the classification. */
  category: Category | null;
  classification: Classification | null;
  helperAnswers: HelperAnswers | null;
  contractor: string;
  notes: string;
  estimated: boolean;
  moneyBack: boolean;
  replaced: boolean;
  replacedDate: string;
  projectId: string | null;
  newProjectName: string;
}

export interface ExpenseEntry {
  fields: Omit<Fields<Expense>, 'id' | 'propertyId' | 'importId'>;
  newProjectName: string | null;
}

export function expenseValuesOf(expense: Partial<Expense>): ExpenseValues {
  const typed = (date?: PartialDate | null): string => (date ? typedDateOf(date) : '');
  return {
    title: expense.title ?? '',
    amount: typedMoneyOf(expense.amountCents ?? null),
    date: typed(expense.date),
    category: expense.category ?? null,
    classification: expense.classification ?? null,
    helperAnswers: expense.helperAnswers ?? null,
    contractor: expense.contractor ?? '',
    notes: expense.notes ?? '',
    estimated: expense.estimated ?? false,
    moneyBack: expense.moneyBack ?? false,
    replaced: Boolean(expense.replacedDate),
    replacedDate: typed(expense.replacedDate),
    projectId: expense.projectId ?? null,
    newProjectName: '',
  };
}

export interface ExpenseChoices extends Pick<Expense, 'category' | 'classification'> {
  description: string;
  suggestion: Suggestion | null;
}

/** The category and classification that the form shows and saves: the owner's, or else the title's. */
export function expenseChoices(
  values: Pick<ExpenseValues, 'title' | 'category' | 'classification' | 'projectId' | 'newProjectName'>,
  projects: readonly Project[],
): ExpenseChoices {
  const { title, projectId, newProjectName } = values;
  const projectName = projectId === NEW_PROJECT ? newProjectName : projects.find(({ id }) => id === projectId)?.name;
  const description = isNeverCounted(suggestForTitle(title)) ? title : describeWork(title, projectName);
  const suggestion = title.trim() === '' ? null : suggestForTitle(description);
  return {
    description,
    suggestion,
    category: values.category ?? suggestion?.category ?? 'other',
    classification: values.classification ?? suggestion?.classification ?? 'unsure',
  };
}

export function expenseFormSchema(
  limits: ExpenseDateLimits,
  projects: readonly Project[],
): z.ZodType<ExpenseEntry, ExpenseValues> {
  return z
    .object({
      title: typedLine(MAX_TITLE_LENGTH, 'Enter a title, like “New roof”.'),
      amount: typedField(parseAmount),
      date: typedExpenseDate(limits),
      category: categorySchema.nullable(),
      classification: classificationSchema.nullable(),
      helperAnswers: helperAnswersSchema.nullable(),
      contractor: orBlank(typedLine(MAX_CONTRACTOR_LENGTH)),
      notes: typedParagraphs(MAX_NOTES_LENGTH),
      estimated: z.boolean(),
      moneyBack: z.boolean(),
      replaced: z.boolean(),
      replacedDate: z.string(),
      projectId: z.string().nullable(),
      newProjectName: z.string(),
    })
    .transform((values, context) => {
      const { amount, replaced, replacedDate, projectId, newProjectName, ...plain } = values;
      const { category, classification } = expenseChoices(values, projects);
      // These two fields are checked only while the form shows them.
      const read = (name: keyof ExpenseValues, parsed: z.ZodSafeParseResult<string>): string | null => {
        for (const { message } of parsed.error?.issues ?? [])
          context.addIssue({ code: 'custom', path: [name], message });
        return parsed.data ?? null;
      };
      const isReplaced = replaced && classification === 'improvement';
      return {
        fields: {
          ...plain,
          amountCents: amount,
          category,
          classification,
          replacedDate: isReplaced
            ? read('replacedDate', typedReplacedDate(plain.date, limits).safeParse(replacedDate))
            : null,
          // A restored draft or a link can name a project that no longer exists.
          projectId: projects.some(({ id }) => id === projectId) ? projectId : null,
        },
        newProjectName:
          projectId === NEW_PROJECT ? read('newProjectName', typedProjectName.safeParse(newProjectName)) : null,
      };
    });
}

/** A refund that is logged as a cost would raise the basis that it should lower. */
export function soundsLikeMoneyBack(title: string): boolean {
  return /\b(refund(s|ed)?|return(s|ed)?)\b/i.test(title) && !/\b(air|duct|vent|grille|line|visit)\b/i.test(title);
}

function parseAmount(text: string): Result<number> {
  const amount = parseTypedMoney(text);
  if (amount.ok || amount.code !== 'negative') return amount;
  return failure(amount.code, `${amount.message} For a refund, choose “Money back” under “More details”.`);
}
