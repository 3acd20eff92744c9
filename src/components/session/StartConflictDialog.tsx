import type { ReactNode } from 'react';
import { useClockValue } from '@/hooks/useClockValue';
import { isLongRunning } from '@/lib/sessions/activeSession';
import { formatSessionDuration } from '@/lib/sessions/duration';
import { getNameKey } from '@/lib/sessions/names';
import type { Session } from '@/lib/sessions/session';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

const MAX_LABEL_NAME_LENGTH = 20;

/** What happens to the running session when another one starts. */
export type ConflictResolution = 'endNow' | 'setEndTime' | 'keepRunning';

interface StartConflictDialogProps {
  /** The plot to start. */
  plot: string;
  runningSession: Session;
  onResolve: (resolution: ConflictResolution) => void;
  onClose: () => void;
}

/** Limits each name separately, so that a button label always shows the start of both. */
function truncateName(name: string): string {
  const codePoints = Array.from(name);
  if (codePoints.length <= MAX_LABEL_NAME_LENGTH) return name;
  return `${codePoints.slice(0, MAX_LABEL_NAME_LENGTH).join('').trimEnd()}…`;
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
  const startText =
    getNameKey(plot) === getNameKey(runningPlot) ? 'start again' : `start ${truncateName(plot)}`;

  return (
    <Dialog
      title="A timer is running"
      description={`You started ${runningPlot} ${durationText} ago.`}
      onClose={onClose}
    >
      {needsEndTime ? (
        <Button
          label={`Set its end time and ${startText}`}
          onPress={() => onResolve('setEndTime')}
        />
      ) : (
        <Button
          label={`End ${truncateName(runningPlot)} and ${startText}`}
          onPress={() => onResolve('endNow')}
        />
      )}
      <Button variant="secondary" label="Keep both" onPress={() => onResolve('keepRunning')} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
