/** US Letter, in points. The bottom margin is kept clear for the footer that is stamped on afterwards. */
export const PAGE = { width: 612, height: 792 };
export const MARGINS = { top: 44, right: 48, bottom: 64, left: 48 };
export const CONTENT_WIDTH = PAGE.width - MARGINS.left - MARGINS.right;

export const BODY_FONT_SIZE = 9;
export const CELL_PADDING = { x: 4, y: 2.5 };

/** Paper has no dark mode, so the report has colors of its own. */
export const INK = { text: '#1c2421', quiet: '#47514c', accent: '#14594a', warning: '#9a1c16', rule: '#c9cec9' };
