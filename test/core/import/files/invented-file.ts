/** An invented file, and what a careful person would read from it. */
export interface InventedFile {
  name: string;
  text: string;
  /** Date and dollars, then the title and the contractor where they matter. */
  rows: [string, number, string?, (string | null)?][];
  /** The kinds of question that it has to raise, in any order. */
  asks?: ('date-order' | 'decimal-mark' | 'sign' | 'amount' | 'undated' | 'missing-year')[];
}
