import type { ReactNode } from 'react';

import { Chip } from '../chip';
import { Column, Row } from '../layout';
import { Checkbox } from './checkbox';
import { FieldFrame, type FieldProps } from './field-frame';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const NO_OR_YES: Option<boolean>[] = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
];

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Chips suit short labels with no hints. */
  layout?: 'list' | 'chips';
}

/** One of a few, all in view. */
export function Choice<Value>({ options, value, onChange, layout = 'list', ...field }: ChoiceProps<Value>): ReactNode {
  const radios = options.map(({ value: own, label, hint }) =>
    layout === 'chips' ? (
      <Chip key={String(own)} role="radio" label={label} selected={own === value} onPress={() => onChange(own)} />
    ) : (
      <Checkbox
        key={String(own)}
        role="radio"
        label={label}
        hint={hint}
        value={own === value}
        onChange={() => onChange(own)}
      />
    ),
  );
  const group = { role: 'radiogroup', 'aria-label': field.label, gap: 'sm' } as const;
  return (
    <FieldFrame {...field}>
      {layout === 'chips' ? (
        <Row wrap {...group} gap="xs">
          {radios}
        </Row>
      ) : (
        <Column {...group}>{radios}</Column>
      )}
    </FieldFrame>
  );
}
