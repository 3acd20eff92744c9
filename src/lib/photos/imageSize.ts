const MAX_EDGE_PX = 2048;

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns the size whose longest edge is MAX_EDGE_PX, or null when the image already fits. */
export function getDownscaledSize({ width, height }: ImageSize): ImageSize | null {
  const scale = MAX_EDGE_PX / Math.max(width, height);
  if (scale >= 1) return null;
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
