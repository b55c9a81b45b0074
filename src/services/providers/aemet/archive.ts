import { buf as updateCrc32 } from "crc-32";
import { range } from "d3-array";
import { Gunzip } from "fflate";
import { parseTar } from "nanotar";
import { mapInTimeSlices, yieldToEventLoop } from "@/utils";
import { ProviderError } from "../../http";
import { MAX_AEMET_BYTES } from "./transport";

/** The XML compresses about thirtyfold, so one chunk inflates to about 15 KB. */
const GZIP_CHUNK_BYTES = 512;
const TAR_END_MARKER_BYTES = 1_024;

export interface ArchiveFile {
  name: string;
  data: Uint8Array;
}

/** Lists the files of a plain or gzipped tar. Throws for an incomplete one, which could hide a warning. */
export async function readArchive(bytes: Uint8Array): Promise<ArchiveFile[]> {
  const isGzipped = bytes[0] === 0x1f && bytes[1] === 0x8b;
  const tar = isGzipped ? await decompressGzip(bytes) : bytes;
  await yieldToEventLoop();
  const files = parseTar(tar).flatMap(({ name, data }) => (data ? { name, data } : []));

  // nanotar stops without an error at a damaged header, and at a cut between two files.
  const lastData = files.at(-1)?.data;
  const trailer = tar.subarray(lastData ? lastData.byteOffset + lastData.length : tar.length);
  if (trailer.length < TAR_END_MARKER_BYTES || trailer.some((byte) => byte !== 0))
    throw new ProviderError("aemet", "invalidResponse");
  return files;
}

async function decompressGzip(bytes: Uint8Array): Promise<Uint8Array> {
  // A gzip file ends with the CRC-32 and the size of its content. fflate checks neither.
  const footer = new DataView(bytes.buffer, bytes.byteOffset + bytes.length - 8);
  const contentSize = footer.getUint32(4, true);
  if (contentSize > MAX_AEMET_BYTES) throw new ProviderError("aemet", "tooLarge");

  const content = new Uint8Array(contentSize);
  let byteCount = 0;
  let checksum = 0;
  const stream = new Gunzip((chunk) => {
    if (byteCount + chunk.length > contentSize) throw new ProviderError("aemet", "tooLarge");
    content.set(chunk, byteCount);
    byteCount += chunk.length;
    checksum = updateCrc32(chunk, checksum);
  });
  await mapInTimeSlices(range(0, bytes.length, GZIP_CHUNK_BYTES), (start) => {
    const end = start + GZIP_CHUNK_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  });
  if (checksum !== footer.getInt32(0, true)) throw new ProviderError("aemet", "invalidResponse");
  return content;
}
