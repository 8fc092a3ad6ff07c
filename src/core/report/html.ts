// One plain HTML document serves both printers. The browser's reads only inline styles, so the style sheet
// holds just what src/platform/pdfmake repeats in its own terms. All text is escaped here.
import { BODY_FONT_SIZE, CELL_PADDING, INK, MARGINS } from './page';

export interface Html {
  readonly markup: string;
}

export type Tone = 'plain' | 'strong' | 'total' | 'quiet' | 'warning';

export interface Column {
  heading?: string;
  percent: number;
  numeric?: boolean;
}

/** A list is one line with quieter lines under it. */
export type Cell = string | readonly [string, ...(string | null | undefined)[]];

export interface Row {
  cells: readonly Cell[];
  tone?: Tone;
}

/** A table that may run to many pages, after what leads into it. */
export interface LongTable {
  lead: readonly Html[];
  columns: readonly Column[];
  rows: readonly Row[];
}

const SHADED = 'background-color:#eaf3ee;';
const TONES: Record<Tone, string> = {
  plain: '',
  strong: 'font-weight:bold;',
  total: `font-weight:bold;${SHADED}`,
  quiet: `color:${INK.quiet};`,
  warning: `font-weight:bold;color:${INK.warning};`,
};

const STYLE_SHEET = `
@page { size: letter; margin: ${MARGINS.top}pt ${MARGINS.right}pt ${MARGINS.bottom}pt ${MARGINS.left}pt }
body { margin: 0; font: ${BODY_FONT_SIZE}pt/1.17 Roboto, 'Helvetica Neue', Arial, sans-serif; color: ${INK.text};
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
th, td { padding: ${CELL_PADDING.y}pt ${CELL_PADDING.x}pt; border-bottom: 0.5pt solid ${INK.rule};
  text-align: left; vertical-align: top }
tr, .together { break-inside: avoid }
.new-page { break-before: page }`;

export function htmlDocument(body: readonly Html[]): string {
  const head = `<head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head>`;
  return `<!doctype html><html lang="en">${head}<body>${markupOf(body)}</body></html>`;
}

export function title(text: string): Html {
  return element('h1', `font-size:20pt;margin:0 0 3pt 0;color:${INK.accent};`, text);
}

export function heading(text: string): Html {
  return element('h2', `font-size:12pt;margin:12pt 0 3pt 0;color:${INK.accent};`, text);
}

export function paragraph(text: string, tone: Tone = 'plain'): Html {
  return element('p', `margin:2pt 0 3pt 0;${TONES[tone]}`, text);
}

export function gap(): Html {
  return { markup: '<p style="margin:0">&nbsp;</p>' };
}

/** Stays on one page where it fits, so that no heading is parted from its table. */
export function section(name: string, ...parts: Html[]): Html {
  return { markup: `<div class="together">${markupOf([heading(name), ...parts])}</div>` };
}

export function newPage(...parts: Html[]): Html {
  return { markup: `<div class="new-page">${markupOf(parts)}</div>` };
}

export function table(columns: readonly Column[], rows: readonly Row[]): Html {
  const aligned = columns.map((column) => (column.numeric ? 'text-align:right;' : ''));
  const widths = columns.map((column) => `<col style="width:${column.percent}%">`).join('');
  const headings = columns.map(({ heading = '' }, at) => element('th', TONES.strong + SHADED + aligned[at], heading));
  const head = columns.some((column) => column.heading) ? `<thead><tr>${markupOf(headings)}</tr></thead>` : '';
  const body = rows.map(({ cells, tone = 'plain' }) => {
    return `<tr>${markupOf(cells.map((cell, at) => element('td', TONES[tone] + aligned[at], contentOf(cell))))}</tr>`;
  });
  return { markup: `<table><colgroup>${widths}</colgroup>${head}<tbody>${body.join('')}</tbody></table>` };
}

function contentOf(cell: Cell): string | Html[] {
  if (typeof cell === 'string') return cell;
  const [first, ...rest] = cell;
  const under = rest.flatMap((line) =>
    line ? [element('div', `font-size:8pt;font-weight:normal;${TONES.quiet}`, line)] : [],
  );
  return under.length === 0 ? first : [element('div', '', first), ...under];
}

function element(tag: string, style: string, content: string | Html[]): Html {
  const inner = typeof content === 'string' ? escape(content) : markupOf(content);
  return { markup: `<${tag}${style && ` style="${style}"`}>${inner}</${tag}>` };
}

function escape(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function markupOf(parts: readonly Html[]): string {
  return parts.map((part) => part.markup).join('');
}
