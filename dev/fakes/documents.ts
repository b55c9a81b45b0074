import type { DocumentAdapter } from "@/types/adapters/documents";

export interface FakeDocuments extends DocumentAdapter {
  /** The shared file, while it is in the cache directory. */
  sharedFile: { name: string; text: string } | null;
  /** The user's choice in the picker. Null cancels. `byteCount` defaults to the length of `text`. */
  fileToPick: { text: string; byteCount?: number } | null;
  /** Whether the copy of a picked file is in the cache directory. */
  hasPickedCopy: boolean;
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    sharedFile: null,
    fileToPick: null,
    hasPickedCopy: false,
    shareJsonFile: async (name, text) => void (documents.sharedFile = { name, text }),
    deleteSharedFile: () => void (documents.sharedFile = null),
    async pickJsonFile() {
      if (!documents.fileToPick) return null;
      const { text, byteCount = text.length } = documents.fileToPick;
      documents.hasPickedCopy = true;
      return {
        byteCount,
        readText: async () => text,
        deleteCopy: () => void (documents.hasPickedCopy = false),
      };
    },
  };
  return documents;
}
