import { gzipSync, strFromU8 } from 'fflate';

// fflate neither checks nor exposes an entry's CRC-32. The offsets are those of the ZIP format.
const END_RECORD = { signature: 0x06054b50, size: 22, entryCount: 10, directoryOffset: 16 };
const DIRECTORY_HEADER = {
  size: 46,
  checksum: 16,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};
const GZIP_TRAILER_SIZE = 8;

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns the CRC-32 of bytes, which is the first field of a gzip trailer. */
export function computeChecksum(bytes: Uint8Array): number {
  const trailer = gzipSync(bytes, { level: 0 }).subarray(-GZIP_TRAILER_SIZE);
  return createDataView(trailer).getUint32(0, true);
}

/** Returns the CRC-32 that the central directory of archive records for each entry name. */
export function readChecksums(archive: Uint8Array): Map<string, number> {
  const view = createDataView(archive);
  let endOffset = archive.length - END_RECORD.size;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;

  const checksums = new Map<string, number>();
  const entryCount = view.getUint16(endOffset + END_RECORD.entryCount, true);
  let offset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
    const nameOffset = offset + DIRECTORY_HEADER.size;
    const nameEndOffset = nameOffset + view.getUint16(offset + DIRECTORY_HEADER.nameLength, true);
    checksums.set(
      strFromU8(archive.subarray(nameOffset, nameEndOffset)),
      view.getUint32(offset + DIRECTORY_HEADER.checksum, true),
    );
    offset =
      nameEndOffset +
      view.getUint16(offset + DIRECTORY_HEADER.extraLength, true) +
      view.getUint16(offset + DIRECTORY_HEADER.commentLength, true);
  }
  return checksums;
}
