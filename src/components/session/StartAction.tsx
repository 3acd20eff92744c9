import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUndoToast } from '@/hooks/useUndoToast';
import { findConflictingSession } from '@/lib/sessions/activeSession';
import type { Session } from '@/lib/sessions/session';
import { startSession, undoSessionStart } from '@/store/schedules/startSession.thunks';
import { selectSessionsInProgress } from '@/store/sessions/sessions.selectors';
import type { RootNavigation } from '@/types/routes';
import { StartConflictDialog, type ConflictResolution } from './StartConflictDialog';

interface StartActionProps {
  plot: string;
  renderTrigger: (onPress: () => void) => ReactNode;
}

/** Starts a session on plot, with its latest weed and method, and shows its timer on Records. */
export function StartAction({ plot, renderTrigger }: StartActionProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const showUndoToast = useUndoToast();
  const sessionsInProgress = useAppSelector(selectSessionsInProgress);
  const [conflictingSession, setConflictingSession] = useState<Session | null>(null);

  const { startAction: saveSession } = useAsyncAction(async (resolution?: ConflictResolution) => {
    const runningSessionId = conflictingSession?.id;
    setConflictingSession(null);
    const sessionStart = await dispatch(
      startSession(plot, resolution === 'endNow' ? runningSessionId : undefined),
    );
    playLightHaptic();
    navigation.navigate('Tabs', { screen: 'Records' }, { pop: true });
    if (resolution === 'setEndTime') {
      navigation.navigate('SessionForm', {
        sessionId: runningSessionId,
        shouldOpenEndPicker: true,
      });
    } else {
      showUndoToast(`Started ${plot}`, () => dispatch(undoSessionStart(sessionStart)));
    }
  });

  function requestStart(): void {
    const runningSession = findConflictingSession(sessionsInProgress, plot, new Date());
    if (runningSession) setConflictingSession(runningSession);
    else saveSession();
  }

  return (
    <>
      {renderTrigger(requestStart)}
      {conflictingSession && (
        <StartConflictDialog
          plot={plot}
          runningSession={conflictingSession}
          onResolve={saveSession}
          onClose={() => setConflictingSession(null)}
        />
      )}
    </>
  );
}
