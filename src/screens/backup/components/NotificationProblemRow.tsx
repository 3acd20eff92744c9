import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';
import { formatCount } from '@/lib/count';
import { MAX_UPCOMING_REMINDERS } from '@/lib/reminders/reminder';
import type { NotificationProblem } from '@/store/backup/restoreReminders';

const CAUSE_TEXTS: Record<NotificationProblem['cause'], string> = {
  permission_denied: 'Allow notifications for Tilth, then restore this backup again.',
  limit_reached: `You can have up to ${MAX_UPCOMING_REMINDERS} at a time.`,
  scheduling_failed: 'Restore this backup again to retry.',
};

export function NotificationProblemRow({ problem }: { problem: NotificationProblem }): ReactNode {
  const openAppSettings = useAppSettingsLink();
  const { cause, skippedReminderCount } = problem;
  const texts =
    skippedReminderCount === 0
      ? { title: 'Notifications are off', description: 'Due plots still show on Records.' }
      : {
          title: `${formatCount(skippedReminderCount, 'reminder')} couldn't be set`,
          description: CAUSE_TEXTS[cause],
        };

  return (
    <RowGroup>
      <Row glyph={BellOff} tone="warning" {...texts}>
        {cause === 'permission_denied' && <Chip label="Open Settings" onPress={openAppSettings} />}
      </Row>
    </RowGroup>
  );
}
