import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps, ReactNode } from 'react';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useCalendar } from '@/hooks/useCalendar';
import { formatCount } from '@/lib/count';
import { parseLocalDate } from '@/lib/time/dateTime';
import { parseTimeOfDay } from '@/lib/time/systemClock';
import type { RestorePlan } from '@/store/backup/planRestore';

const RESTORED_SETTING_TEXT = 'A setting from this backup';

/** The parts of plan that its counts do not show: existing sessions, and settings. */
export function PlanDetails({ plan }: { plan: RestorePlan }): ReactNode {
  const { formatDate, formatTime } = useCalendar();
  const { updatedSessions, unchangedSessions } = plan;
  const { dueNotificationTime, schedulesPausedUntil } = plan.settings;
  const rows: ComponentProps<typeof Row>[] = [];

  if (updatedSessions.length > 0) {
    rows.push({
      glyph: RefreshCw,
      tone: 'warning',
      title: `${formatCount(updatedSessions.length, 'session')} will be updated`,
      description: 'The backup has later edits or more photos',
    });
  }
  if (unchangedSessions.length > 0) {
    rows.push({
      glyph: Check,
      title: `${formatCount(unchangedSessions.length, 'session')} already in Tilth`,
      description: 'Your copy is the same or newer',
    });
  }
  if (dueNotificationTime === null) {
    rows.push({
      glyph: BellOff,
      title: 'No notifications for due plots',
      description: RESTORED_SETTING_TEXT,
    });
  }
  if (dueNotificationTime) {
    rows.push({
      glyph: Clock,
      title: `Due notifications at ${formatTime(parseTimeOfDay(dueNotificationTime))}`,
      description: RESTORED_SETTING_TEXT,
    });
  }
  if (schedulesPausedUntil) {
    rows.push({
      glyph: Pause,
      title: `Schedules paused until ${formatDate(parseLocalDate(schedulesPausedUntil))}`,
      description: RESTORED_SETTING_TEXT,
    });
  }
  if (rows.length === 0) return null;

  return (
    <RowGroup>
      {rows.map((row) => (
        <Row key={row.title} {...row} />
      ))}
    </RowGroup>
  );
}
