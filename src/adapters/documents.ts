import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { DocumentAdapter } from "@/types/adapters/documents";

const SHARE_DIRECTORY_NAME = "export";

// Mail and cloud apps often give a JSON file a generic type.
const PICKABLE_TYPES = ["application/json", "application/octet-stream", "text/plain"];

function deleteSharedFile(): void {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export function createDocumentAdapter(): DocumentAdapter {
  return {
    deleteSharedFile,

    // The file stays after the sheet closes, because on Android the receiving app can read it later.
    async shareJsonFile(fileName, text) {
      deleteSharedFile();
      const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    },

    async pickJsonFile() {
      const { assets } = await getDocumentAsync({ type: PICKABLE_TYPES, copyToCacheDirectory: true });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return { byteCount: file.size, readText: () => file.text(), deleteCopy: () => file.delete() };
    },
  };
}
