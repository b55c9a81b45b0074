import type { DocumentAdapter } from "@/types/adapters/documents";

export function createBrowserDocuments(): DocumentAdapter {
  return {};
}
