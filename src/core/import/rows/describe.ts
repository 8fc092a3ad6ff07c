import type { Suggestion } from '../../classification/suggest';
import { describeWork } from '../../expenses/projects';
import { categorySchema, MAX_CONTRACTOR_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../records/expense';
import { cleanText } from '../../text';
import { standingIn } from '../cells/keywords';
import { wordsOf } from '../cells/words';
import type { ImportRow } from '../import-row';
import type { Table } from '../layout/table';
import type { Entry } from './entry';
import type { Suggester } from './suggester';

type Description = Pick<
  ImportRow,
  'title' | 'contractor' | 'notes' | 'category' | 'standing' | 'groups' | 'aboutHouse'
>;

const UNTITLED = 'Imported expense';
const LIKE_A_PAYEE = /#\s?\d{3}|\w ?\*|\d{3}-\d{3}|\b(?:inc|llc|ltd|corp|co|company)\b\.?(?:$| [A-Z]{2})|\.com\b/i;
const HOUSE_CATEGORY =
  /\b(?:home|house) (?:improvement|repair|maintenance|project|service)|\b(?:remodel|renovation|capital|hardware)/;

/** Maps the text of `entry` to an expense's fields, with a suggested category and classification. */
export function describeEntry(entry: Entry, table: Table, isAccount: boolean, suggester: Suggester): Description {
  const { suggestForMerchant, suggestForTitle } = suggester;
  const describesPayee = isAccount && !table.roles.includes('contractor');
  const payee = describesPayee ? entry.title : entry.contractor;
  const [title = '', ...rest] = new Set([entry.title, entry.job, ...entry.notes].filter(Boolean));
  const shortTitle = shorten(title || payee || entry.category || UNTITLED, MAX_TITLE_LENGTH);

  const ownWords = describesPayee ? rest.join('. ') : describeWork(title, (entry.title && entry.job) || undefined);
  const suggestions = [
    ownWords && (LIKE_A_PAYEE.test(ownWords) ? suggestForMerchant(ownWords) : suggestForTitle(ownWords)),
    ...[payee, entry.category].map((name) => name && suggestForMerchant(name)),
  ].filter((suggestion) => suggestion !== null && suggestion !== '');
  const categoryWords = wordsOf(entry.category);
  const statedCategory = categorySchema.options.find((category) => category === categoryWords);
  return {
    title: shortTitle,
    contractor: shorten(payee, MAX_CONTRACTOR_LENGTH) || null,
    notes: shorten((title.length > MAX_TITLE_LENGTH ? [title, ...rest] : rest).join('\n'), MAX_NOTES_LENGTH) || null,
    category: statedCategory ?? suggestions.find(({ category }) => category !== 'other')?.category ?? 'other',
    standing: entry.standing ?? standingIn(categoryWords) ?? suggestions[0]?.classification ?? 'unsure',
    groups: {
      fileCategory: entry.category,
      job: entry.job,
      payee: normalizePayee(table.roles.includes('contractor') ? payee : title),
      source: entry.source || (table.sheetName ?? ''),
    },
    aboutHouse: HOUSE_CATEGORY.test(categoryWords) || isHouseWork(suggestions[0]),
  };
}

function isHouseWork(suggestion: Suggestion | undefined): boolean {
  return suggestion !== undefined && suggestion.ruling !== 'running_cost' && suggestion.ruling !== 'movable';
}

/** Banks wrap a payee in codes that differ each time: "POS DEBIT 0412 LOWES #1234 ANYTOWN" is "LOWES". */
function normalizePayee(payee: string): string {
  const name = payee
    .replace(
      /^(?:(?:pos|point of sale|external|withdrawal|deposit|ach|debit|checkcard|card|purchase|return|authorized on|recurring payment|visa|[\d/-]+) +)+/i,
      '',
    )
    .replace(/^(?:sq|tst|paypal|pp|in) ?\* ?/i, '')
    .replace(/ ?(?:[#*]| des:| \S*\d{3}).*$/i, '');
  return name || payee;
}

function shorten(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${cleanText(text.slice(0, maxLength - 1))}…`;
}
