import type { Directory, File } from 'expo-file-system';

/** delete() throws on a missing entry. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
