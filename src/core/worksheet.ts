/** One line of arithmetic. The dashboard, the sale estimate and the PDF all draw the same lines. */
export interface WorksheetLine {
  key: string;
  label: string;
  /** `total` sits under a rule. `note` is shown beside the arithmetic and takes no part in it. */
  role: 'start' | 'add' | 'subtract' | 'total' | 'note';
  /** Null while it cannot be known, which is drawn as a dash. */
  amountCents: number | null;
  /** The reason for the line, in everyday words. */
  explanation: string;
  /** Where an accountant finds it, such as "Pub. 523, Worksheet 2, line 4a". */
  source?: string;
}

export const WORKSHEET_SIGNS: Partial<Record<WorksheetLine['role'], string>> = { add: '+', subtract: '−' };
