import type { Property } from '../../core/records/property';
import { useAccount, usePropertyRecords } from '../shared/app-context';
import { useAction } from '../shared/use-action';

interface PropertyChange {
  property: Property;
  failure: string | null;
  change(fields: Partial<Property>): void;
}

/** For an answer that belongs to the home and not to one estimate. It is saved at once. */
export function usePropertyChange(): PropertyChange {
  const account = useAccount();
  const { property } = usePropertyRecords();
  const { run, failure } = useAction();
  return {
    property,
    failure,
    change: (fields) => void run(() => account.save([{ table: 'properties', row: { ...property, ...fields } }])),
  };
}
