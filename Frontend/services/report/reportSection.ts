export interface ReportRow {
  label: string;
  value: string;
}

/** The first cell of each row is its heading. */
export interface ReportTable {
  columns: readonly string[];
  rows: readonly (readonly string[])[];
}

/** One titled block of the PDF, as plain text. It is printed in the order `rows`, `table`, `notes`. */
export interface ReportSection {
  title: string;
  table?: ReportTable;
  rows?: readonly ReportRow[];
  /** Whole sentences. */
  notes?: readonly string[];
}
