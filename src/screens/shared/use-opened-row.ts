import { useState } from 'react';

/** The row as it was when first seen. A form stays on it, whatever another device does to it meanwhile. */
export function useOpenedRow<Row extends { id: string }>(
  rows: readonly Row[],
  id: string | undefined,
): Row | undefined {
  const [opened, setOpened] = useState<Row>();
  if (opened?.id === id) return opened;
  const row = rows.find((each) => each.id === id);
  if (row) setOpened(row);
  return row;
}
