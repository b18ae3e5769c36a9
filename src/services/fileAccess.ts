export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  /** Drops a byte order mark, and rejects when the file is not valid UTF-8. */
  readText(): Promise<string>;
  /** Present where the picker hands over a temporary copy, which may be large. */
  deleteCopy?(): void;
}

export interface PrintDocument {
  /** The PDF file name, extension included. */
  name: string;
  html: string;
}

/** Every method rejects on failure. A cancellation by the user is not a failure. */
export interface FileAccess {
  /** Resolves to 'saved' only after the written file was read back intact. */
  saveFile(file: TextFile): Promise<'saved' | 'cancelled'>;
  /** The system does not report whether the user completed or cancelled the share. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  printDocument(document: PrintDocument): Promise<void>;
  sharePdf(document: PrintDocument): Promise<void>;
  /** Private files are in the app's own storage and survive a restart. */
  writePrivateFile(name: string, text: string): Promise<void>;
  readPrivateFile(name: string): Promise<string>;
  deletePrivateFile(name: string): Promise<void>;
  /**
   * Renames the closed database file, so that the next `openDatabase` creates an empty one.
   * Resolves to a function that moves it back, replacing whatever was created in the meantime.
   */
  quarantineDatabase(): Promise<() => Promise<void>>;
}

/** Throws on another encoding, which would otherwise turn accented letters into U+FFFD. */
export function decodeUtf8(bytes: Uint8Array | ArrayBuffer): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}
