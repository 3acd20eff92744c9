import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressContainerProps {
  label: string;
  /** undefined while the progress is indeterminate. */
  percentage: number | undefined;
  className?: string;
  children: ReactNode;
}

/** Exposes children to a screen reader as one progress bar. */
export function ProgressContainer({
  label,
  percentage,
  className,
  children,
}: ProgressContainerProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={className}
    >
      {children}
    </View>
  );
}
