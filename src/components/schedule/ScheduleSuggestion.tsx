import type { ReactNode } from 'react';

/** One row that offers the learned interval. Renders nothing when there is none to offer. */
export function ScheduleSuggestion(_props: { plot: string }): ReactNode {
  return null;
}
