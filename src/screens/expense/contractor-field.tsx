import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { completeContractor, knownContractors } from '../../core/expenses/contractors';
import { Chip } from '../../ui/chip';
import { TextField } from '../../ui/fields/text-field';
import { Column, Row } from '../../ui/layout';
import { usePropertyRecords } from '../shared/app-context';
import type { ExpenseForm } from './use-expense-editor';

export function ContractorField({ form }: { form: ExpenseForm }): ReactNode {
  const { expenses } = usePropertyRecords();
  const { field, fieldState } = useController({ control: form.control, name: 'contractor' });
  const known = useMemo(() => (fieldState.isDirty ? knownContractors(expenses) : []), [expenses, fieldState.isDirty]);
  const completions = completeContractor(field.value, known);
  return (
    <Column gap="sm">
      <TextField
        label="Contractor"
        placeholder="Optional: who you paid"
        autoCapitalize="words"
        autoComplete="off"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      {completions.length > 0 && (
        <Row wrap role="group" aria-label="From earlier expenses">
          {completions.map((name) => (
            <Chip key={name} label={name} onPress={() => field.onChange(name)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
