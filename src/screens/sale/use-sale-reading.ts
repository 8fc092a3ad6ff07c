import { useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { readSale, type SaleReading } from '../../core/sale/form/read-sale';
import type { TypedSale } from '../../core/sale/form/typed-sale';
import type { Sale } from '../../core/sale/sale-result';
import { usePropertyRecords, useToday } from '../shared/app-context';

export interface SalePartProps {
  control: Control<TypedSale, unknown, Sale>;
}

/** The sale as it is typed so far. The component that calls this is drawn again on every keystroke. */
export function useSaleReading(control: SalePartProps['control']): SaleReading {
  const { property } = usePropertyRecords();
  const today = useToday();
  const typed = useWatch({ control }) as TypedSale;
  return useMemo(() => readSale(typed, property, today), [typed, property, today]);
}
