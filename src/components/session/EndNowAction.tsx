import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { showErrorToast } from '@/feedback/toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { usePlotEntry } from '@/hooks/usePlotEntry';
import { useUndoToast } from '@/hooks/useUndoToast';
import { isLongRunning } from '@/lib/sessions/activeSession';
import {
  END_TIME_MESSAGE,
  isValidTimeRange,
  type Session,
  type TimeRange,
} from '@/lib/sessions/session';
import { formatIsoDate, parseLocalDate } from '@/lib/time/dateTime';
import { updateSession } from '@/store/sessions/sessions.thunks';
import type { RootNavigation } from '@/types/routes';
import { Button } from '../Button';
import { LongSessionDialog } from './LongSessionDialog';

interface EndNowActionProps {
  session: Session;
  renderTrigger: (onPress: () => void) => ReactNode;
  onEnded?: () => void;
}

/** Ends a session at the current time, and offers Undo. From four hours, it asks first. */
export function EndNowAction({ session, renderTrigger, onEnded }: EndNowActionProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const { today, formatDate } = useCalendar();
  const showUndoToast = useUndoToast();
  const dueDate = usePlotEntry(session.plot)?.dueDate;
  const [rangeToConfirm, setRangeToConfirm] = useState<TimeRange | null>(null);

  function closeDialog(): void {
    setRangeToConfirm(null);
  }

  function getEndedMessage(): string {
    if (!dueDate || dueDate <= formatIsoDate(today)) return `Ended ${session.plot}`;
    return `Ended ${session.plot}. Next round: ${formatDate(parseLocalDate(dueDate))}`;
  }

  const { startAction: saveEndTime } = useAsyncAction(async ({ endAt }: TimeRange) => {
    closeDialog();
    await dispatch(updateSession(session.id, () => ({ endAt })));
    playLightHaptic();
    showUndoToast(getEndedMessage(), () =>
      dispatch(updateSession(session.id, () => ({ endAt: null }))),
    );
    onEnded?.();
  });

  function endSession(): void {
    const now = new Date();
    const range = { startAt: session.startAt, endAt: now.toISOString() };
    if (!isValidTimeRange(range)) showErrorToast(END_TIME_MESSAGE);
    else if (isLongRunning(session.startAt, now)) setRangeToConfirm(range);
    else saveEndTime(range);
  }

  function openEndPicker(): void {
    closeDialog();
    navigation.navigate('SessionForm', { sessionId: session.id, shouldOpenEndPicker: true });
  }

  return (
    <>
      {renderTrigger(endSession)}
      {rangeToConfirm && (
        <LongSessionDialog timeRange={rangeToConfirm} onClose={closeDialog}>
          <Button label="Set the real end time" onPress={openEndPicker} />
          <Button
            variant="secondary"
            label="End now anyway"
            onPress={() => saveEndTime(rangeToConfirm)}
          />
          <Button variant="text" label="Cancel" onPress={closeDialog} />
        </LongSessionDialog>
      )}
    </>
  );
}
