import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { useSheetControl } from '@/hooks/useSheetControl';
import { useUndoToast } from '@/hooks/useUndoToast';
import { isPauseActive } from '@/lib/schedules/dueDate';
import { parseLocalDate } from '@/lib/time/dateTime';
import { parseTimeOfDay } from '@/lib/time/systemClock';
import { setSchedulesPausedUntil } from '@/store/reminders/scheduleSettings.thunks';
import { selectSettings } from '@/store/settings/settings.slice';
import { DueNotificationsSheet } from './DueNotifications.sheet';
import { PauseSchedulesSheet } from './PauseSchedules.sheet';
import { useHasSchedules } from '../hooks/useHasSchedules';

/** Absent until a plot has a schedule. */
export function SchedulesSection(): ReactNode {
  const dispatch = useAppDispatch();
  const { today, formatDate, formatTime } = useCalendar();
  const { dueNotificationTime, schedulesPausedUntil } = useAppSelector(selectSettings);
  const hasSchedules = useHasSchedules();
  const notificationsSheet = useSheetControl();
  const pauseSheet = useSheetControl();
  const showUndoToast = useUndoToast();
  const isPaused = schedulesPausedUntil !== null && isPauseActive(schedulesPausedUntil, today);
  const isNotifying = dueNotificationTime !== null;

  const { startAction: resumeSchedules } = useAsyncAction(async () => {
    await dispatch(setSchedulesPausedUntil(null));
    showUndoToast('Schedules resumed.', () =>
      dispatch(setSchedulesPausedUntil(schedulesPausedUntil)),
    );
  });

  if (!hasSchedules && !isPaused) return null;
  return (
    <>
      <RowGroup title="Plot schedules">
        <ButtonRow
          glyph={isNotifying ? BellRing : BellOff}
          tone={isNotifying ? 'default' : 'neutral'}
          title="When plots are due"
          description={
            isNotifying
              ? `Notify me at ${formatTime(parseTimeOfDay(dueNotificationTime))}`
              : "Don't notify me"
          }
          onPress={notificationsSheet.open}
        />
        {isPaused ? (
          <ButtonRow
            glyph={Pause}
            tone="warning"
            title={`Paused until ${formatDate(parseLocalDate(schedulesPausedUntil))}`}
            description="No plot is due before then."
            onPress={pauseSheet.open}
          />
        ) : (
          <ButtonRow
            glyph={Pause}
            title="Pause schedules"
            description="For winter or a holiday"
            onPress={pauseSheet.open}
          />
        )}
        {isPaused && (
          <ButtonRow glyph={Play} tone="accent" title="Resume now" onPress={resumeSchedules} />
        )}
      </RowGroup>
      {notificationsSheet.isOpen && (
        <DueNotificationsSheet control={notificationsSheet} storedTime={dueNotificationTime} />
      )}
      {pauseSheet.isOpen && (
        <PauseSchedulesSheet
          control={pauseSheet}
          pausedUntil={isPaused ? schedulesPausedUntil : null}
        />
      )}
    </>
  );
}
