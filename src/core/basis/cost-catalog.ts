export interface CostKindInfo {
  label: string;
  hint: string;
  /** What closing statements call it. */
  statementNames: readonly string[];
  counts: boolean;
}

/** The kinds of line on one side of a closing statement. */
export interface CostCatalog<Kind extends string> {
  kinds: Record<Kind, CostKindInfo>;
  /** Tried in order, so the narrower wording comes first. */
  wordings: readonly (readonly [RegExp, Kind])[];
}

export function recognizeCost<Kind extends string>(catalog: CostCatalog<Kind>, label: string): Kind | null {
  const words = label
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return catalog.wordings.find(([wording]) => wording.test(words))?.[1] ?? null;
}

/** An "other" line goes by its label, so that a loan fee or a mortgage payoff is never counted under that name. */
export function costCounts<Kind extends string>(
  catalog: CostCatalog<Kind>,
  line: { kind: Kind; label: string | null },
): boolean {
  const recognized = line.kind === 'other' && line.label !== null ? recognizeCost(catalog, line.label) : null;
  return catalog.kinds[recognized ?? line.kind].counts;
}
