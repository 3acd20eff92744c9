import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ReminderSheet } from '@/components/reminder/Reminder.sheet';
import { ButtonRow, Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { OPEN_SETTINGS_FAILED_MESSAGE } from '@/hooks/useAppSettingsLink';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSheetControl } from '@/hooks/useSheetControl';
import {
  FIRED_RETENTION_DAYS,
  MAX_UPCOMING_REMINDERS,
  type Reminder,
} from '@/lib/reminders/reminder';
import { selectSettings } from '@/store/settings/settings.slice';
import { NotificationsOffRow } from './NotificationsOffRow';
import { ReminderRow } from './ReminderRow';
import { useHasSchedules } from '../hooks/useHasSchedules';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderDeletion } from '../hooks/useReminderDeletion';
import { useReminderLists } from '../hooks/useReminderLists';

const LIMIT_MESSAGE = `You can have up to ${MAX_UPCOMING_REMINDERS} reminders. Delete one to add another.`;

export function RemindersSection(): ReactNode {
  const { systemSettings } = useServices();
  const { upcomingReminders, firedReminders } = useReminderLists();
  const { status: permissionStatus, requestPermission } = useNotificationPermission();
  const { dueNotificationTime } = useAppSelector(selectSettings);
  const hasSchedules = useHasSchedules();
  const sheet = useSheetControl();
  const [editedReminder, setEditedReminder] = useState<Reminder>();
  const startDeletion = useReminderDeletion();
  const isAtLimit = upcomingReminders.length >= MAX_UPCOMING_REMINDERS;
  const { startAction: openExactAlarmSettings } = useAsyncAction(
    systemSettings.openExactAlarmSettings,
    OPEN_SETTINGS_FAILED_MESSAGE,
  );

  const needsPermission =
    upcomingReminders.length > 0 || (hasSchedules && dueNotificationTime !== null);
  const canPrompt = permissionStatus === 'undetermined';

  function openSheet(reminder?: Reminder): void {
    setEditedReminder(reminder);
    sheet.open();
  }

  return (
    <>
      <RowGroup title="Reminders">
        {(permissionStatus === 'denied' || (canPrompt && needsPermission)) && (
          <NotificationsOffRow canPrompt={canPrompt} onPrompt={requestPermission} />
        )}
        {upcomingReminders.length === 0 && (
          <Row
            glyph={Bell}
            tone="muted"
            title="No upcoming reminders"
            description="Add one for your next weeding round."
          />
        )}
        {upcomingReminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} onEdit={openSheet} />
        ))}
        <ButtonRow
          glyph={Plus}
          tone="accent"
          title="Add reminder"
          description={isAtLimit ? LIMIT_MESSAGE : undefined}
          isDisabled={isAtLimit}
          onPress={() => openSheet()}
        />
        {systemSettings.hasExactAlarmSetting && (
          <ButtonRow
            glyph={AlarmClock}
            title="Get reminders on time"
            description="Allow Tilth under Alarms & reminders, or they can be up to an hour late."
            onPress={openExactAlarmSettings}
          />
        )}
      </RowGroup>
      {firedReminders.length > 0 && (
        <RowGroup footnote={`Past reminders stay here for ${FIRED_RETENTION_DAYS} days.`}>
          {firedReminders.map((reminder) => (
            <ReminderRow key={reminder.id} isFired reminder={reminder} onEdit={openSheet} />
          ))}
        </RowGroup>
      )}
      {sheet.isOpen && (
        <ReminderSheet
          control={sheet}
          reminder={editedReminder}
          onDelete={editedReminder && (() => startDeletion(editedReminder))}
        />
      )}
    </>
  );
}
