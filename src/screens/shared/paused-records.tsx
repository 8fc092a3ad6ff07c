import { useState, type ReactNode } from 'react';

import { PropertyContext, usePropertyRecords } from './app-context';

/** While `isPaused`, `children` keep the records that they last rendered, so an edit does not re-render them. */
export function PausedRecords({ isPaused, children }: { isPaused: boolean; children: ReactNode }): ReactNode {
  const records = usePropertyRecords();
  const [providedRecords, setProvidedRecords] = useState(records);
  if (!isPaused && providedRecords !== records) setProvidedRecords(records);
  return <PropertyContext value={providedRecords}>{children}</PropertyContext>;
}
