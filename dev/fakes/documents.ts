import type { DocumentAdapter } from "@/types/adapters/documents";

export type FakeDocuments = DocumentAdapter;

export function createFakeDocuments(): FakeDocuments {
  return {};
}
