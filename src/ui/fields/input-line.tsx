import type { ReactNode } from 'react';

/** Wraps a single-line input. Only browsers need a wrapper: see input-line.web.tsx. */
export function InputLine({ children }: { children: ReactNode }): ReactNode {
  return children;
}
