import type { PhotoKind } from './photo';

/**
 * Divides one row between the two strips, as evenly as their tiles allow. Returns null when a strip
 * is empty or the tiles exceed columnCount.
 */
export function splitStripColumns(
  columnCount: number,
  beforeTileCount: number,
  afterTileCount: number,
): Record<PhotoKind, number> | null {
  if (beforeTileCount === 0 || afterTileCount === 0) return null;
  if (beforeTileCount + afterTileCount > columnCount) return null;
  const preferredCount = Math.max(beforeTileCount, Math.floor(columnCount / 2));
  const before = Math.min(preferredCount, columnCount - afterTileCount);
  return { before, after: columnCount - before };
}
