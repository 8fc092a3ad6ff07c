import { useEffect } from 'react';
import type { FieldPath } from 'react-hook-form';

import type { FieldProblem } from '../../core/sale/form/field-reader';
import type { TypedSale } from '../../core/sale/form/typed-sale';
import type { SaleForm } from './use-sale-form';

/** React Hook Form validates only the field that changed, but one date can invalidate or revalidate another. */
export function useCrossFieldErrors(
  { trigger, clearErrors }: SaleForm['form'],
  problems: readonly FieldProblem[],
): void {
  const invalidFieldsKey = problems.flatMap(({ name, blank }) => (blank ? [] : name)).join();
  useEffect(() => {
    if (invalidFieldsKey === '') return undefined;
    const names = invalidFieldsKey.split(',') as FieldPath<TypedSale>[];
    void trigger(names);
    return () => clearErrors(names);
  }, [trigger, clearErrors, invalidFieldsKey]);
}
