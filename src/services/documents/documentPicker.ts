export interface DocumentPicker {
  /** Resolves with the URI of a temporary copy of the chosen file, or null on cancel. */
  pickDocument(): Promise<string | null>;
}
