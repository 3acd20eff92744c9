import type { ReactNode } from 'react';
import { useClockValue } from '@/hooks/useClockValue';
import { isLongRunning } from '@/lib/sessions/activeSession';
import { formatSessionDuration } from '@/lib/sessions/duration';
import { getNameKey } from '@/lib/sessions/names';
import type { Session } from '@/lib/sessions/session';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/** What happens to the running session when another one starts. */
export type ConflictResolution = 'endNow' | 'setEndTime' | 'keepRunning';

interface StartConflictDialogProps {
  /** The plot to start. */
  plot: string;
  runningSession: Session;
  onResolve: (resolution: ConflictResolution) => void;
  onClose: () => void;
}

export function StartConflictDialog({
  plot,
  runningSession: { plot: runningPlot, startAt },
  onResolve,
  onClose,
}: StartConflictDialogProps): ReactNode {
  const needsEndTime = useClockValue((now) => isLongRunning(startAt, now));
  const durationText = useClockValue((now) =>
    formatSessionDuration({ startAt, endAt: now.toISOString() }),
  );
  const startText = getNameKey(plot) === getNameKey(runningPlot) ? 'start again' : `start ${plot}`;

  return (
    <Dialog
      title="A timer is running"
      description={`${runningPlot} has been running for ${durationText}.`}
      onClose={onClose}
    >
      {needsEndTime ? (
        <Button
          label={`Set its end time and ${startText}`}
          onPress={() => onResolve('setEndTime')}
        />
      ) : (
        <Button label={`End ${runningPlot} and ${startText}`} onPress={() => onResolve('endNow')} />
      )}
      <Button variant="secondary" label="Keep both" onPress={() => onResolve('keepRunning')} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
