import type { Block, Role } from './table';

/** The columns of the CSV that the app exports. Its rows are read literally, with no heuristics. */
export const OWN_EXPORT_ROLES: Readonly<Record<string, Role>> = {
  property: 'source',
  date: 'date',
  year: 'unused',
  category: 'category',
  title: 'title',
  contractor: 'contractor',
  classification: 'classification',
  amount_usd: 'amount',
};

export function isOwnExport({ names }: Block): boolean {
  return Object.keys(OWN_EXPORT_ROLES).every((name) => names.includes(name));
}
