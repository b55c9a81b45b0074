import { decode } from "iso-8859-15";
import { mapInTimeSlices } from "@/utils";
import { ProviderError } from "../../http";

/** About 30 rows, which take a fraction of a frame to decode, parse and validate. */
const CHUNK_BYTES = 8_000;
const ROW_START_BYTE = "{".charCodeAt(0);

/**
 * Calls `visitRow` for each row of a JSON array of flat objects whose values contain no braces. The array is
 * parsed in chunks, because one `JSON.parse` of several megabytes blocks several frames.
 */
export async function visitJsonRows(bytes: Uint8Array, visitRow: (row: unknown) => void): Promise<void> {
  const isComplete = decode(bytes.subarray(-CHUNK_BYTES)).trimEnd().endsWith("]");
  if (!isComplete) throw new ProviderError("aemet", "invalidResponse");
  await mapInTimeSlices(splitBetweenRows(bytes), (chunk) => parseRows(chunk).forEach(visitRow));
}

function splitBetweenRows(bytes: Uint8Array): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  let start = 0;
  while (start < bytes.length) {
    const nextRowStart = bytes.indexOf(ROW_START_BYTE, start + CHUNK_BYTES);
    const end = nextRowStart === -1 ? bytes.length : nextRowStart;
    chunks.push(bytes.subarray(start, end));
    start = end;
  }
  return chunks;
}

function parseRows(chunk: Uint8Array): unknown[] {
  const text = decode(chunk);
  return JSON.parse(`[${text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1)}]`);
}
