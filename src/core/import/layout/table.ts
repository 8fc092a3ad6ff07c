import type { Line } from '../files/sheet';

/** Several columns may share a role: amounts add up, and the first title or date that is filled in counts. */
export const ROLE_LABELS = {
  unused: 'Not imported',
  date: 'Date',
  title: 'Title',
  contractor: 'Contractor or payee',
  amount: 'Amount',
  moneyIn: 'Money back or money in',
  quantity: 'Quantity, to multiply the amount by',
  surcharge: 'Tax or shipping, to add to that',
  category: 'Category',
  classification: 'Improvement or repair',
  notes: 'Notes',
  job: 'Job or project, kept in the notes',
  kind: 'Type or status, such as debit or return',
  source: 'Account or property',
  estimated: 'Whether the amount is an estimate',
  currency: 'Currency',
  year: 'Year',
  month: 'Month',
  day: 'Day of the month',
};

export type Role = keyof typeof ROLE_LABELS;

/** A run of lines under one row of column names, or under none. A sheet can hold several. */
export interface Block {
  key: string;
  sheetIndex: number;
  sheetName: string | null;
  header: Line | null;
  /** Greater than 0 only for a table that sits beside another. */
  firstColumn: number;
  /** One for each column, and '' where it has none. */
  names: readonly string[];
  /** Titles and summaries before the first column names of a sheet. */
  above: readonly Line[];
  lines: readonly Line[];
}

export interface Table extends Block {
  roles: readonly Role[];
}

/** The column's own name, or its letter in a spreadsheet. */
export function columnLabel(block: Block, index: number): string {
  return block.names[index] || `Column ${formatColumnLetters(index)}`;
}

export function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}
