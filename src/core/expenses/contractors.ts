import type { Expense } from '../records/expense';

const MOST_COMPLETIONS = 4;

export interface KnownContractor {
  name: string;
  searchText: string;
  useCount: number;
}

/** Each contractor once, however it was capitalized or punctuated, the most used first. */
export function knownContractors(expenses: readonly Pick<Expense, 'contractor'>[]): KnownContractor[] {
  const useCounts = new Map<string, number>();
  for (const { contractor } of expenses) {
    if (contractor !== null) useCounts.set(contractor, (useCounts.get(contractor) ?? 0) + 1);
  }
  const known = new Map<string, KnownContractor>();
  for (const [name, useCount] of [...useCounts].sort((a, b) => b[1] - a[1])) {
    const searchText = searchTextOf(name);
    const contractor = known.get(searchText) ?? { name, searchText, useCount: 0 };
    known.set(searchText, { ...contractor, useCount: contractor.useCount + useCount });
  }
  return [...known.values()].sort((a, b) => b.useCount - a.useCount);
}

/** The names in which a word starts with what was typed. */
export function completeContractor(typed: string, known: readonly KnownContractor[]): string[] {
  const sought = searchTextOf(typed);
  if (sought === '') return [];
  return known
    .filter(({ name, searchText }) => name !== typed.trim() && searchText.includes(sought))
    .slice(0, MOST_COMPLETIONS)
    .map(({ name }) => name);
}

/** A space before each word, with no capitals, accents or punctuation. */
function searchTextOf(name: string): string {
  const bare = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase();
  return (bare.match(/[\p{L}\d]+/gu) ?? []).map((word) => ` ${word}`).join('');
}
