const MAX_EDGE_PX = 2048;

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns the size whose longest edge is maxEdgePx, or null when the image already fits. */
export function getDownscaledSize(
  { width, height }: ImageSize,
  maxEdgePx = MAX_EDGE_PX,
): ImageSize | null {
  const scale = maxEdgePx / Math.max(width, height);
  if (scale >= 1) return null;
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
