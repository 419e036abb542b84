/** A local date and time, because a spreadsheet has no time zones. */
export interface DateCell {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:MM:SS`. */
  time: string | null;
}

export type Cell = string | number | DateCell | null;

export interface Sheet {
  name: string;
  headers: string[];
  rowCount: number;
  /** Read once, a batch at a time. */
  rowBatches: AsyncIterable<Cell[][]>;
}

/** Numbers each repeated name, ignoring case. A name never depends on the names after it. */
export function deduplicateNames(names: string[], maxLength = Infinity): string[] {
  const usedNames = new Set<string>();
  return names.map(name => {
    let candidate = name.slice(0, maxLength);
    for (let copyNumber = 2; usedNames.has(candidate.toLowerCase()); copyNumber += 1) {
      const suffix = ` (${copyNumber})`;
      candidate = name.slice(0, maxLength - suffix.length) + suffix;
    }
    usedNames.add(candidate.toLowerCase());
    return candidate.toWellFormed();
  });
}

/** Returns names that are valid for both worksheets and files. */
export function listSheetNames(sheets: Sheet[], maxLength: number): string[] {
  const names = sheets.map(
    ({ name }) =>
      name
        .replaceAll("'", '’')
        .replaceAll(/[\p{Cc}\s[\]:*?/\\"<>|]+/gu, ' ')
        .trim() || '_',
  );
  // Excel reserves the name "History".
  return deduplicateNames(['History', ...names], maxLength).slice(1);
}
