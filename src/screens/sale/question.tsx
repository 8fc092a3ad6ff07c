import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';

import type { TypedSale } from '../../core/sale/form/typed-sale';
import { Choice, NO_OR_YES } from '../../ui/fields/choice';
import { Divider } from '../../ui/layout';
import type { SalePartProps } from './use-sale-reading';

interface QuestionProps extends SalePartProps {
  name: FieldPathByValue<TypedSale, boolean>;
  label: string;
  hint?: string;
  /** What a Yes opens. */
  children: ReactNode;
}

export function Question({ control, name, children, ...words }: QuestionProps): ReactNode {
  const { field } = useController({ control, name });
  return (
    <>
      <Divider />
      <Choice {...words} layout="chips" options={NO_OR_YES} value={field.value} onChange={field.onChange} />
      {field.value && children}
    </>
  );
}
