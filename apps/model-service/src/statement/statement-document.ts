/** A line outside the tables, as its cells from left to right. */
export type TextCells = string[];

export type TableRow = {
  /** One for each column. The lines of a wrapped cell are joined with "\n". */
  cells: string[];
  /** Where the user finds the row: "line 4" or "page 2". */
  location: string;
  /** The lines between the previous row and this one, which can name a section, an account or a currency. */
  captions: TextCells[];
  /** True when the cells do not line up with the columns, so that no number in them can be trusted. */
  isMisaligned?: boolean;
};

/** `titles` has one entry for each column, which is empty when the column has no title. */
export type StatementTable = { titles: string[]; rows: TableRow[] };

/** What the interpreter reads. A CSV file and the pages of a PDF are both converted to it. */
export type StatementDocument = {
  source: 'csv' | 'textLayer' | 'scan';
  tables: StatementTable[];
  /** Every line outside the rows of `tables`, in reading order. */
  textLines: TextCells[];
};

export type Direction = 'in' | 'out';

export function reverseDirection(direction: Direction): Direction {
  return direction === 'in' ? 'out' : 'in';
}
