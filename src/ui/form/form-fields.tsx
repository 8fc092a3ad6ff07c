// The fields, bound to a react-hook-form `control` by `name`.
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Checkbox, type CheckboxProps } from '../fields/checkbox';
import { Choice, type ChoiceProps } from '../fields/choice';
import { DateField, type DateFieldProps } from '../fields/date-field';
import { Select, type SelectProps } from '../fields/select';
import { MoneyField, TextField, type TextFieldProps } from '../fields/text-field';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

function useTyped<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> {
  const { field, fieldState } = useController(binding);
  const { value, onChange, onBlur, ref } = field;
  return { value, onChangeText: onChange, onBlur, ref, error: fieldState.error?.message };
}

function usePicked<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): { value: Values[string]; onChange(value: unknown): void; error?: string } {
  const { field, fieldState } = useController(binding);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormText<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, V, O>): ReactNode {
  return <TextField {...props} {...useTyped({ control, name })} />;
}

export function FormMoney<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, V, O>): ReactNode {
  return <MoneyField {...props} {...useTyped({ control, name })} />;
}

export function FormDate<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, V, O>): ReactNode {
  return <DateField {...props} {...useTyped({ control, name })} />;
}

export function FormCheckbox<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<CheckboxProps, V, O>): ReactNode {
  return <Checkbox {...props} {...usePicked({ control, name })} />;
}

export function FormChoice<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<ChoiceProps<unknown>, V, O>): ReactNode {
  return <Choice {...props} {...usePicked({ control, name })} />;
}

export function FormSelect<V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<SelectProps<unknown>, V, O>): ReactNode {
  return <Select {...props} {...usePicked({ control, name })} />;
}
