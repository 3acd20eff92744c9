import type { ReactNode } from 'react';
import type { SheetControl } from '@/hooks/useSheetControl';
import type { Comparison } from '@/lib/photos/comparison';

/** Shows the before-and-after picture, and shares it. */
export function SharePictureSheet(_props: {
  control: SheetControl;
  comparison: Comparison;
}): ReactNode {
  return null;
}
