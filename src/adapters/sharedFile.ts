import { Directory, File, Paths } from "expo-file-system";

const SHARE_DIRECTORY_NAME = "export";

export function deleteSharedFile(): void {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/**
 * Creates an empty file for the share sheet, in place of the previous one. It stays after the sheet closes,
 * because on Android the receiving app can read it later.
 */
export function createSharedFile(fileName: string): File {
  deleteSharedFile();
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });
  return file;
}
