export interface Printer {
  /** Prints on US Letter without margins, and resolves with the URI of a temporary file. */
  printToPdf(html: string): Promise<string>;
}
