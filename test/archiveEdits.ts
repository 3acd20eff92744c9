import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

export function removeEntry(archive: Uint8Array, entryName: string) {
  return zipSync(unzipSync(archive, { filter: ({ name }) => name !== entryName }));
}

export function prefixEntries(archive: Uint8Array, prefix: string) {
  const entries = Object.entries(unzipSync(archive));
  return zipSync(Object.fromEntries(entries.map(([name, bytes]) => [prefix + name, bytes])));
}

export function updateManifest(archive: Uint8Array, changes: object) {
  const entries = unzipSync(archive);
  const manifest = { ...JSON.parse(strFromU8(entries['manifest.json']!)), ...changes };
  return zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

/** Inverts the first byte of each entry in entryNames, which only its CRC-32 reveals. */
export function corruptEntries(archive: Uint8Array, ...entryNames: string[]) {
  const entries = unzipSync(archive);
  const bytes = zipSync(entries, { level: 0 });
  for (const name of entryNames) {
    // An uncompressed entry's data follows the name in its local header.
    const pattern = Buffer.concat([Buffer.from(name), entries[name]!]);
    bytes[Buffer.from(bytes).indexOf(pattern) + name.length]! ^= 0xff;
  }
  return bytes;
}
