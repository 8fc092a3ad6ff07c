import type { CSSProperties, ReactNode } from 'react';

import { SPACE, TARGET_SIZE, TYPE } from '../theme';

const FLEX_ITEM_STYLE: CSSProperties = { flex: 1, minWidth: 0 };

const BOUNDARY_STYLE: CSSProperties = {
  display: 'flex',
  contain: 'strict',
  width: '100%',
  height: `max(${TARGET_SIZE}px, 1.25 * ${TYPE.body.fontSize} + ${2 * SPACE.sm}px)`,
};

/**
 * Makes a single-line input a layout boundary, so that a keystroke does not lay out the whole page.
 * The outer element is needed because a flex item cannot be a boundary.
 */
export function InputLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <div style={FLEX_ITEM_STYLE}>
      <div style={BOUNDARY_STYLE}>{children}</div>
    </div>
  );
}
