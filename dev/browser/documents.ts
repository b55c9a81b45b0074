import type { DocumentAdapter } from "@/types/adapters/documents";

/** A download replaces the share sheet, and a file input the document picker. Neither leaves a copy. */
export function createBrowserDocuments(): DocumentAdapter {
  return {
    async shareJsonFile(fileName, text) {
      const url = URL.createObjectURL(new Blob([text], { type: "application/json" }));
      Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
      URL.revokeObjectURL(url);
    },

    deleteSharedFile() {},

    async pickJsonFile() {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      await new Promise((resolve) => {
        input.addEventListener("change", resolve);
        input.addEventListener("cancel", resolve);
        input.click();
      });
      const file = input.files?.[0];
      return file ? { byteCount: file.size, readText: () => file.text(), deleteCopy() {} } : null;
    },
  };
}
