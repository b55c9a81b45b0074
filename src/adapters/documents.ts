import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { DocumentAdapter } from "@/types/adapters/documents";
import { createSharedFile, deleteSharedFile } from "./sharedFile";

// Mail and cloud apps often give a JSON file a generic type.
const PICKABLE_TYPES = ["application/json", "application/octet-stream", "text/plain"];

export function createDocumentAdapter(): DocumentAdapter {
  return {
    deleteSharedFile,

    async shareJsonFile(fileName, text) {
      const file = createSharedFile(fileName);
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
