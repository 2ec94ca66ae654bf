import { type DocumentLine, hasRole } from './document-line';

const MIN_SUGGESTED_PERCENTAGE = 10;
const MAX_TABLE_LINES = 7;

function isSuggestionRow(line: DocumentLine): boolean {
  return (
    line.percentages.some((percentage) => percentage >= MIN_SUGGESTED_PERCENTAGE) &&
    !hasRole(line, 'tax', 'service', 'discount')
  );
}

/** Returns the rows of tables that offer several tip percentages. One percentage alone is a tip that was charged. */
export function findTipSuggestionLines(lines: readonly DocumentLine[]): Set<DocumentLine> {
  const headings = lines.filter((line) => hasRole(line, 'tip', 'suggestion'));
  return new Set(
    headings.flatMap((heading) => {
      const tableLines = lines.slice(heading.index, heading.index + MAX_TABLE_LINES);
      const taxIndex = tableLines.findIndex((line) => line !== heading && hasRole(line, 'tax'));
      const rows = tableLines.slice(0, taxIndex < 0 ? undefined : taxIndex).filter(isSuggestionRow);
      const percentageCount = new Set(rows.flatMap(({ percentages }) => percentages)).size;
      return percentageCount > 1 || hasRole(heading, 'suggestion') ? rows : [];
    }),
  );
}
