import type { DocumentAdapter } from "@/types/adapters/documents";

export function createDocumentAdapter(): DocumentAdapter {
  return {};
}
