const PROGRESS_INTERVAL_ROW_COUNT = 50_000;

/** Counts the rows of one import and prints its progress. */
export class ImportReport {
  importedCount = 0;
  private skippedCount = 0;
  private readonly skipsByReason = new Map<string, { count: number; firstLineNumber: number }>();

  constructor(private readonly print: (line: string) => void) {}

  addImportedRow(): void {
    this.importedCount += 1;
    if (this.importedCount % PROGRESS_INTERVAL_ROW_COUNT === 0) {
      this.print(`Read ${this.importedCount} rows...`);
    }
  }

  addSkippedRow(reason: string, lineNumber: number): void {
    const skips = this.skipsByReason.get(reason) ?? { count: 0, firstLineNumber: lineNumber };
    this.skipsByReason.set(reason, { ...skips, count: skips.count + 1 });
    this.skippedCount += 1;
  }

  formatSummary(): string {
    const reasonLines = [...this.skipsByReason].map(
      ([reason, { count, firstLineNumber }]) =>
        `  ${count} skipped: ${reason} (first on line ${firstLineNumber})`,
    );
    const totals = `Imported ${this.importedCount} rows and skipped ${this.skippedCount}.`;
    return [totals, ...reasonLines].join('\n');
  }
}
