/** The app's temporary copy of a file that the user picked. */
export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
  deleteCopy(): void;
}

export interface DocumentAdapter {
  /** Writes `text` to a file in the cache directory and opens the share sheet for it. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Deletes the file that `shareJsonFile` left in the cache directory. */
  deleteSharedFile(): void;
  /** Opens the document picker. Returns null when the user cancels. */
  pickJsonFile(): Promise<PickedFile | null>;
}
