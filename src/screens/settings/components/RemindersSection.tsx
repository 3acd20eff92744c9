import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AddReminderSheet } from '@/components/reminder/AddReminder.sheet';
import { ButtonRow, Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { OPEN_SETTINGS_FAILED_MESSAGE } from '@/hooks/useAppSettingsLink';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSheetControl } from '@/hooks/useSheetControl';
import { FIRED_RETENTION_DAYS, MAX_UPCOMING_REMINDERS } from '@/lib/reminders/reminder';
import { ReminderRow } from './ReminderRow';
import { useReminderLists } from '../hooks/useReminderLists';

const LIMIT_MESSAGE = `You can have up to ${MAX_UPCOMING_REMINDERS} reminders. Delete one to add another.`;

export function RemindersSection(): ReactNode {
  const { systemSettings } = useServices();
  const { upcomingReminders, firedReminders } = useReminderLists();
  const sheet = useSheetControl();
  const isAtLimit = upcomingReminders.length >= MAX_UPCOMING_REMINDERS;
  const { startAction: openExactAlarmSettings } = useAsyncAction(
    systemSettings.openExactAlarmSettings,
    OPEN_SETTINGS_FAILED_MESSAGE,
  );

  return (
    <>
      <RowGroup title="Reminders">
        {upcomingReminders.length === 0 && (
          <Row
            glyph={Bell}
            tone="muted"
            title="No upcoming reminders"
            description="Add one for your next weeding round."
          />
        )}
        {upcomingReminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        <ButtonRow
          glyph={Plus}
          tone="accent"
          title="Add reminder"
          description={isAtLimit ? LIMIT_MESSAGE : undefined}
          isDisabled={isAtLimit}
          onPress={sheet.open}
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
            <ReminderRow key={reminder.id} isFired reminder={reminder} />
          ))}
        </RowGroup>
      )}
      {sheet.isOpen && <AddReminderSheet control={sheet} />}
    </>
  );
}
