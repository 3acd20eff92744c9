import type { ReactNode } from 'react';

/** Starts a session on plot, with its latest weed and method. */
export function StartAction(_props: {
  plot: string;
  renderTrigger: (onPress: () => void) => ReactNode;
}): ReactNode {
  return null;
}
