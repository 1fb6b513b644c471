export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: 'application/pdf' | 'application/zip';
}

export interface FileSharer {
  /** Opens the share sheet, which does not report what the user chose. */
  shareFile(file: SharedFile): Promise<void>;
  /** Copies the file into a directory that the user picks. */
  saveFile(file: SharedFile): Promise<'saved' | 'cancelled'>;
}
