import { useMemo, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { LayoutChangeEvent, TextInput } from 'react-native';

import { completeContractor, knownContractors } from '../../core/expenses/contractors';
import { Chip } from '../../ui/chip';
import { TextField } from '../../ui/fields/text-field';
import { Column, Row, useIsWide } from '../../ui/layout';
import { usePropertyRecords } from '../shared/app-context';
import type { EditorHandle } from './use-expense-editor';

type ContractorFieldProps = Pick<EditorHandle, 'form' | 'scrollRef'>;

/** Must be a direct child of the editor's ScrollView, so that its layout `y` is a scroll offset. */
export function ContractorField({ form, scrollRef }: ContractorFieldProps): ReactNode {
  const { expenses } = usePropertyRecords();
  const isWide = useIsWide();
  const inputRef = useRef<TextInput>(null);
  const { field, fieldState } = useController({ control: form.control, name: 'contractor' });
  const contractors = useMemo(
    () => (fieldState.isDirty ? knownContractors(expenses) : []),
    [expenses, fieldState.isDirty],
  );
  const completions = completeContractor(field.value, contractors);

  // A phone keeps only the input above the keyboard, which would hide the completions below it.
  function revealCompletions({ nativeEvent }: LayoutChangeEvent): void {
    if (isWide || completions.length === 0 || !inputRef.current?.isFocused()) return;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <Column gap="sm" onLayout={revealCompletions}>
      <TextField
        ref={inputRef}
        label="Contractor"
        placeholder="Optional"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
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
