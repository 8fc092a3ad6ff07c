import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { PropertyRecords } from '../../core/records/property-records';
import { estimatePreparedSale } from '../../core/sale/estimate-sale';
import type { Exclusion, SaleTiming } from '../../core/sale/exclusion';
import type { FieldProblem } from '../../core/sale/form/field-reader';
import { readSale, type SaleReading } from '../../core/sale/form/read-sale';
import type { TypedSale } from '../../core/sale/form/typed-sale';
import { prepareSale, type PreparedSale } from '../../core/sale/prepare-sale';
import type { SaleResult } from '../../core/sale/sale-result';
import { usePropertyRecords, useToday } from '../shared/app-context';
import type { SalePartProps } from './use-sale-form';

export interface LiveEstimate extends SaleReading {
  records: PropertyRecords;
  exclusion: Exclusion;
  result: SaleResult;
  /** While this is set, the figures in `result` rest on incomplete input and must not be displayed. */
  blockingProblem: FieldProblem | undefined;
}

const LiveEstimateContext = createContext<LiveEstimate | null>(null);

/** Computes the estimate once for each change of the form. Only the callers of `useLiveEstimate` re-render. */
export function LiveEstimateProvider({ control, children }: SalePartProps & { children: ReactNode }): ReactNode {
  const records = usePropertyRecords();
  const today = useToday();
  const { sale, problems } = readSale(useWatch({ control }) as TypedSale, records.property, today);
  const prepared = usePreparedSale(sale);
  const estimate = {
    records,
    sale,
    problems,
    exclusion: prepared.exclusion,
    result: estimatePreparedSale(prepared, sale),
    // The two tax fields are rendered inside the result, so an error in them must not unmount it.
    blockingProblem: problems.find(({ name }) => name !== 'income' && name !== 'stateRate'),
  };
  return <LiveEstimateContext value={estimate}>{children}</LiveEstimateContext>;
}

export function useLiveEstimate(): LiveEstimate {
  const estimate = use(LiveEstimateContext);
  if (estimate === null) throw new Error('useLiveEstimate requires a LiveEstimateProvider ancestor');
  return estimate;
}

/** Memoized on the serialized timing, because `circumstances` is a new object on every keystroke. */
function usePreparedSale({ saleDate, ownershipUseMet, circumstances }: SaleTiming): PreparedSale {
  const records = usePropertyRecords();
  const timingJson = JSON.stringify({ saleDate, ownershipUseMet, circumstances });
  return useMemo(() => prepareSale(records, JSON.parse(timingJson) as SaleTiming), [records, timingJson]);
}
