import { useCallback, useMemo, useState } from 'react';

import { expenseDateLimits, type ExpenseDateLimits } from '../../core/expenses/expense-date';
import type { ImportRow } from '../../core/import/import-row';
import type { OpenedImport } from '../../core/import/open-import';
import type { Corrections, FileRows } from '../../core/import/read-rows';
import { reviewRows } from '../../core/import/review';
import { applyChanges, withChange, type RowChange, type RowChanges } from '../../core/import/row-changes';
import { usePropertyRecords, useToday } from '../shared/app-context';

export interface Preview extends FileRows {
  limits: ExpenseDateLimits;
  corrections: Corrections;
  /** The user has worked on the rows, and would lose that by leaving. */
  changed: boolean;
  correct(correction: Partial<Corrections>): void;
  change(rows: readonly ImportRow[], change: RowChange): void;
}

/** A file's rows as they would be imported: read, held against the home, and with the user's changes on top. */
export function usePreview(file: OpenedImport, isSaving: boolean): Preview {
  const today = useToday();
  const latestRecords = usePropertyRecords();
  // Once they are saved, the file's rows would all look like duplicates of themselves.
  const [records, setRecords] = useState(latestRecords);
  if (records !== latestRecords && !isSaving) setRecords(latestRecords);

  const [corrections, setCorrections] = useState<Corrections>({ answers: {}, headers: {}, roles: {} });
  const [changes, setChanges] = useState<RowChanges>(new Map());
  const read = useMemo(() => file.read(today, corrections), [file, today, corrections]);
  const limits = useMemo(() => expenseDateLimits(records, today), [records, today]);
  const reviewed = useMemo(() => reviewRows(read.rows, records, today), [read, records, today]);
  const rows = useMemo(() => applyChanges(reviewed, changes, limits), [reviewed, changes, limits]);

  const change = useCallback<Preview['change']>((...args) => setChanges((last) => withChange(last, ...args)), []);
  const correct: Preview['correct'] = ({ answers, headers, roles }) =>
    setCorrections((last) => ({
      answers: { ...last.answers, ...answers },
      headers: { ...last.headers, ...headers },
      roles: { ...last.roles, ...roles },
    }));
  return { ...read, rows, limits, corrections, changed: changes.size > 0, correct, change };
}
