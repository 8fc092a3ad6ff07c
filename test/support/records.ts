import { aHome, anExpense, aProperty } from '../../dev/sample/rows';
import { categorySchema } from '../../src/core/records/expense';

export * from '../../dev/sample/rows';

/** The home of the acceptance checks: $400,000, $8,000 of closing costs and a $20,000 roof, for a basis of $428,000. */
export function aHomeWithRoof(property: Parameters<typeof aProperty>[0] = {}) {
  return aHome({ property: aProperty(property), expenses: [anExpense()] });
}

/** Thirty years of varied expenses, the same on every call but for their ids. */
export function aLargeHome(expenseCount: number) {
  const pad = (value: number) => String(value).padStart(2, '0');
  const expenses = Array.from({ length: expenseCount }, (_, index) => {
    const category = categorySchema.options[index % 11]!;
    return anExpense({
      title: `Job ${index + 1}: ${category} work`,
      date: `${1996 + (index % 30)}-${pad(1 + ((index * 7) % 12))}-${pad(1 + ((index * 13) % 28))}`,
      amountCents: 2_500 + ((index * 7_919) % 90_000),
      category,
      contractor: index % 4 === 0 ? null : `Contractor ${index % 37}`,
      notes: index % 9 === 0 ? 'Paid by check. The permit is in the blue folder.' : null,
      classification: index % 7 === 0 ? 'repair' : index % 23 === 0 ? 'unsure' : 'improvement',
    });
  });
  return aHome({ property: aProperty({ purchaseDate: '1995-06-15' }), expenses });
}
