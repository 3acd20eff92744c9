import type { PropsWithChildren, ReactNode } from 'react';
import { formatSessionDuration, isLongerThan24Hours } from '@/lib/sessions/duration';
import type { TimeRange } from '@/lib/sessions/session';
import { Dialog } from '../Dialog';

interface LongSessionDialogProps extends PropsWithChildren {
  timeRange: TimeRange;
  onClose: () => void;
}

export function LongSessionDialog({
  timeRange,
  onClose,
  children,
}: LongSessionDialogProps): ReactNode {
  return (
    <Dialog
      title={isLongerThan24Hours(timeRange) ? 'Longer than 24 hours' : 'Left the timer running?'}
      description={`This session would last ${formatSessionDuration(timeRange)}. Is that right?`}
      onClose={onClose}
    >
      {children}
    </Dialog>
  );
}
