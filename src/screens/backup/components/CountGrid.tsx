import Bell from 'lucide-react-native/icons/bell';
import Images from 'lucide-react-native/icons/images';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StatCard, StatCardRow } from '@/components/stats/StatCard';
import type { RecordCounts } from '@/lib/backup/recordCounts';
import { formatNumber } from '@/lib/count';

/** Omits a count of zero. */
export function CountGrid({ counts }: { counts: RecordCounts }): ReactNode {
  const cards = [
    { label: 'Sessions', glyph: NotebookText, count: counts.sessionCount },
    { label: 'Photos', glyph: Images, count: counts.photoCount },
    { label: 'Plot schedules', glyph: Repeat, count: counts.scheduleCount },
    { label: 'Reminders', glyph: Bell, count: counts.reminderCount },
  ].filter(({ count }) => count > 0);
  if (cards.length === 0) return null;

  return (
    <StatCardRow>
      {cards.map(({ label, glyph, count }) => (
        <StatCard
          key={label}
          label={label}
          value={formatNumber(count)}
          glyph={glyph}
          className="min-w-[47%]"
        />
      ))}
    </StatCardRow>
  );
}
