import type { ReactNode } from 'react';

/** Opens Plots from the Records header. */
export function PlotsButton(): ReactNode {
  return null;
}
