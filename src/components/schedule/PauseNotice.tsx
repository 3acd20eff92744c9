import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { isPauseActive } from '@/lib/schedules/dueDate';
import { parseLocalDate } from '@/lib/time/dateTime';
import { selectSchedulesPausedUntil } from '@/store/schedules/schedules.selectors';
import type { RootNavigation } from '@/types/routes';
import { ButtonRow } from '../Row';
import { RowGroup } from '../RowGroup';

/** Links to Settings while all schedules are paused, and renders nothing otherwise. */
export function PauseNotice(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { today, formatDate } = useCalendar();
  const pausedUntil = useAppSelector(selectSchedulesPausedUntil);

  if (pausedUntil === null || !isPauseActive(pausedUntil, today)) return null;
  return (
    <RowGroup>
      <ButtonRow
        glyph={CirclePause}
        tone="neutral"
        title={`Paused until ${formatDate(parseLocalDate(pausedUntil))}`}
        description="Resume in Settings"
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true })}
      />
    </RowGroup>
  );
}
