type Cell = string | number | null;

/** A spreadsheet's file. Text that looks like a formula stays text, and the mark at the start tells Excel it is UTF-8. */
export async function csvOf(headings: string[], rows: Cell[][]) {
  const { default: Papa } = await import('papaparse');
  // Papa's own pattern lets through a formula that runs to a second line.
  return `\ufeff${Papa.unparse([headings, ...rows], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}
