import type { Category } from '../../records/expense';

/** From the one that says most about a title to the one that says least. */
export const NATURES = [
  'running_cost',
  'movable',
  'upkeep',
  'assessment',
  'fee',
  // A piece of something larger: a faucet, a compressor.
  'part',
  // Work that can go either way whatever verb comes with it: tree removal, mold.
  'doubtful',
  // An improvement by its name alone: a furnace, a fence.
  'whole',
  // An improvement once the title says that it is new: a roof, windows.
  'surface',
  'trade',
  'room',
  'store',
] as const;

export type Nature = (typeof NATURES)[number];

/** Something that a title can be about. */
export interface Subject {
  nature: Nature;
  category: Category;
  /** What people call it, in lower case and separated by commas. Plurals are added for each. */
  words: string;
  /** The IRS's own name for it and the text that has it, where the IRS names it as adding to basis. */
  listed?: readonly [name: string, source: string];
  /** The building components that it installs. Later work on the same component may replace it. */
  components?: readonly string[];
  /** Such work often earned a tax credit or a rebate. */
  energy?: boolean;
  /** Movable goods share the name, so an unknown modifier makes even a new one uncertain: "new filing cabinets". */
  ambiguous?: boolean;
}

export function subjects(nature: Nature, entries: readonly Omit<Subject, 'nature'>[]): Subject[] {
  return entries.map((entry) => ({ nature, ...entry }));
}

export function subjectsByCategory(nature: Nature, wordsByCategory: Partial<Record<Category, string>>): Subject[] {
  return Object.entries(wordsByCategory).map(([category, words]) => ({
    nature,
    category: category as Category,
    words,
  }));
}
