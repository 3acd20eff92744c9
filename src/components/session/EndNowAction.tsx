import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { showErrorToast } from '@/feedback/toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isLongerThan24Hours } from '@/lib/sessions/duration';
import {
  END_TIME_MESSAGE,
  isValidTimeRange,
  type Session,
  type TimeRange,
} from '@/lib/sessions/session';
import { updateSession } from '@/store/sessions/sessions.thunks';
import type { RootNavigation } from '@/types/routes';
import { Button } from '../Button';
import { LongSessionDialog } from './LongSessionDialog';

interface EndNowActionProps {
  session: Session;
  renderTrigger: (onPress: () => void) => ReactNode;
  onEnded?: () => void;
}

/** Ends a session at the current time, under the same rules as the form. */
export function EndNowAction({ session, renderTrigger, onEnded }: EndNowActionProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const [rangeToConfirm, setRangeToConfirm] = useState<TimeRange | null>(null);

  function closeDialog(): void {
    setRangeToConfirm(null);
  }

  const { startAction: saveEndTime } = useAsyncAction(async ({ endAt }: TimeRange) => {
    closeDialog();
    await dispatch(updateSession(session.id, () => ({ endAt })));
    playLightHaptic();
    onEnded?.();
  });

  function endSession(): void {
    const range = { startAt: session.startAt, endAt: new Date().toISOString() };
    if (!isValidTimeRange(range)) showErrorToast(END_TIME_MESSAGE);
    else if (isLongerThan24Hours(range)) setRangeToConfirm(range);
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
