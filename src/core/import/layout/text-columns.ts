import * as keywords from '../cells/keywords';
import { isValue } from '../cells/value';
import { wordsOf } from '../cells/words';
import { highestFirst, named, shareOf, type Column } from './column';
import { nameRank } from './column-names';
import type { Role } from './table';

type Finder = (free: readonly Column[], assigned: readonly Role[]) => readonly Column[];

const DIRECTIONS = [keywords.ACCOUNT_DEBIT, keywords.ACCOUNT_CREDIT, keywords.CARD_CHARGE, keywords.CARD_CREDIT];
const KINDS = [...DIRECTIONS, keywords.RETURN, keywords.NEVER_PAID, keywords.UNSETTLED, keywords.TRANSFER];
const WAYS_TO_PAY = /^(?:cash|visa|amex|mastercard|discover|credit card|venmo|financed|heloc)$/;
const WAYS_TO_SHOP = /^(?:(?:in )?store|online|app)$/;
const RAW_WORDING = /^(?:original|extended|full)\b/;

/** In the order in which they choose from the columns that are still free. */
export const TEXT_FINDERS: readonly [Role, Finder][] = [
  ['classification', (free) => free.filter(isClassification).slice(0, 1)],
  ['estimated', (free) => named(free, 'plannedCost').filter(isYesOrNo)],
  ['currency', (free) => named(free, 'currency').slice(0, 1)],
  ['kind', (free) => free.filter(isKind)],
  ['source', (free) => named(filterTextColumns(free), 'source').slice(0, 1)],
  ['contractor', findContractor],
  ['title', findTitle],
  [
    'job',
    (free) =>
      findTitleColumns(free)
        .filter((column) => /\b(?:job|project|po)\b/.test(column.name))
        .slice(0, 1),
  ],
  ['notes', (free) => [...named(filterTextColumns(free), 'notes'), ...findTitleColumns(free)]],
  ['category', (free) => named(filterTextColumns(free), 'category').filter(isBestCategory)],
  ['title', (free, assigned) => (assigned.includes('title') ? [] : unexplained(free, assigned).slice(0, 1))],
  ['contractor', (free, assigned) => (assigned.includes('contractor') ? [] : unnamed(free).slice(0, 1))],
];

function shareSaying(column: Column, patterns: readonly RegExp[]): number {
  return shareOf(column, (value) => value.length < 30 && patterns.some((pattern) => pattern.test(wordsOf(value))));
}

function isYesOrNo(column: Column): boolean {
  return shareSaying(column, [keywords.YES, keywords.NO]) >= 0.6;
}

function isClassification(column: Column): boolean {
  if (nameRank(column.name, 'capital') > 0 && isYesOrNo(column)) return true;
  const isFreeText = /^(?:title|description|what|contractor|property)$/.test(column.name);
  return !isFreeText && shareOf(column, (value) => keywords.standingIn(wordsOf(value)) !== null) >= 0.6;
}

function isKind(column: Column): boolean {
  if (nameRank(column.name, 'done') + nameRank(column.name, 'refund') > 0 && isYesOrNo(column)) return true;
  if (nameRank(column.name, 'done') > 0) return false;
  // "Credit" beside "Cash" is how it was paid, not money coming in.
  if (nameRank(column.name, 'paymentMethod') > 0 || shareSaying(column, [WAYS_TO_PAY]) > 0) return false;
  if (/\b(?:status|(?:transaction|order|fulfillment) type)\b/.test(column.name)) return true;
  if (nameRank(column.name, 'kind') > 0) return shareSaying(column, KINDS) > 0 && new Set(column.values).size <= 15;
  return shareSaying(column, [/^(?:debit|credit|dr|cr|withdrawal|deposit|check|sale|purchase|return|refund)$/]) >= 0.7;
}

function findContractor(free: readonly Column[]): Column[] {
  const columns = filterTextColumns(free).filter((column) => shareSaying(column, [WAYS_TO_SHOP]) < 0.8);
  const sender = columns.find(({ name }) => name === 'from');
  const recipient = columns.find(({ name }) => name === 'to');
  // A payment app lists the account holder on either side.
  if (sender && recipient?.values.some((value) => sender.values.includes(value))) return [sender, recipient];
  // "Name" is the payee beside a description, or beside the check numbers of a ledger.
  const isLedger = free.some(({ name }) => name === 'num');
  const name = columns.filter(
    (column) => column.name === 'name' && (isLedger || named(columns, 'title')[0] !== column),
  );
  return [...named(columns, 'contractor'), ...name].slice(0, 1);
}

/** A bank's raw wording beside its tidied one adds nothing. */
function findTitleColumns(free: readonly Column[]): Column[] {
  return named(filterTextColumns(free), 'title').filter(
    ({ name }) => !RAW_WORDING.test(name) && (nameRank(name, 'notes') === 0 || /\bdesc/.test(name)),
  );
}

function findTitle(free: readonly Column[]): Column[] {
  const rawDescriptions = filterTextColumns(free).filter(({ name }) => RAW_WORDING.test(name) && /\bdesc/.test(name));
  return [...findTitleColumns(free), ...rawDescriptions].slice(0, 1);
}

function isBestCategory(column: Column, index: number): boolean {
  return index === 0 || /^sub ?category$/.test(column.name);
}

function filterTextColumns(columns: readonly Column[]): Column[] {
  return columns.filter(
    (column) =>
      shareOf(column, (value) => /[^\d\s.,#/-]{2}/.test(value) && !isValue(value)) >= 0.3 && !isYesOrNo(column),
  );
}

/** Text that no name accounts for, the wordiest first. Beside a payee it is more often a bank's own codes. */
function unexplained(free: readonly Column[], assigned: readonly Role[]): Column[] {
  const isKnown = ({ name }: Column): boolean =>
    nameRank(name, 'notMoney') + nameRank(name, 'paymentMethod') + nameRank(name, 'kind') > 0 ||
    /\b(?:statement|origin|purchase[rd]|tags?|labels?|flag|cleared|owner|group|institution|location)\b/.test(name);
  const columns = filterTextColumns(free).filter((column) => !isKnown(column));
  if (assigned.includes('contractor') && columns.length > 1) return [];
  const [wordiest] = highestFirst(columns, textLength);
  // An owner's list says what before who, so the first column that is wordy enough wins.
  return columns.filter((column) => wordiest && textLength(column) * 3 >= textLength(wordiest));
}

function textLength(column: Column): number {
  return [...new Set(column.values)].join('').length;
}

function unnamed(free: readonly Column[]): Column[] {
  return free.every((column) => column.name === '') ? highestFirst(filterTextColumns(free), textLength) : [];
}
