import { useMemo } from 'react';

import { adjustedBasis, type Basis } from '../../core/basis/adjusted-basis';
import { newestFirst } from '../../core/dashboard/expense-list';
import { toDoOf, type ToDo } from '../../core/dashboard/to-do';
import { yearOf } from '../../core/dates';
import { countDocuments, type DocumentCounts } from '../../core/documents/document-owners';
import { hasCents } from '../../core/money';
import type { Expense } from '../../core/records/expense';
import type { PropertyRecords } from '../../core/records/property-records';
import { usePropertyRecords, useToday } from '../shared/app-context';

/** All that the dashboard shows and that no filter changes. */
export interface Overview {
  records: PropertyRecords;
  basis: Basis;
  toDo: ToDo;
  documentCounts: DocumentCounts;
  /** Newest first, as are the years. */
  expenses: Expense[];
  years: number[];
  showCents: boolean;
}

export function useOverview(): Overview {
  const records = usePropertyRecords();
  const today = useToday();
  return useMemo(() => {
    const basis = adjustedBasis(records);
    const documentCounts = countDocuments(records.documents);
    const expenses = newestFirst(records.expenses);
    return {
      records,
      basis,
      toDo: toDoOf(records, basis, documentCounts, today),
      documentCounts,
      expenses,
      years: [...new Set(expenses.map((expense) => yearOf(expense.date)))],
      showCents: expenses.some((expense) => hasCents(expense.amountCents)),
    };
  }, [records, today]);
}
