import { useWatch } from 'react-hook-form';

import { expenseChoices, type ExpenseChoices } from '../../core/expenses/expense-form';
import { usePropertyRecords } from '../shared/app-context';
import type { ExpenseForm } from './use-expense-editor';

export function useChoices({ control }: ExpenseForm): ExpenseChoices {
  const [title, category, classification, projectId, newProjectName] = useWatch({
    control,
    name: ['title', 'category', 'classification', 'projectId', 'newProjectName'],
  });
  return expenseChoices({ title, category, classification, projectId, newProjectName }, usePropertyRecords().projects);
}
