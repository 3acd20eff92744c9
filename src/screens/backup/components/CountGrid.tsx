import Bell from 'lucide-react-native/icons/bell';
import Images from 'lucide-react-native/icons/images';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { StatCard, StatCardRow } from '@/components/stats/StatCard';
import type { RecordCounts } from '@/lib/backup/recordCounts';
import { formatNumber } from '@/lib/count';

/** Omits a count of zero. */
export function CountGrid({ title, counts }: { title: string; counts: RecordCounts }): ReactNode {
  const cards = [
    { noun: 'Session', glyph: NotebookText, count: counts.sessionCount },
    { noun: 'Photo', glyph: Images, count: counts.photoCount },
    { noun: 'Plot schedule', glyph: Repeat, count: counts.scheduleCount },
    { noun: 'Reminder', glyph: Bell, count: counts.reminderCount },
  ].filter(({ count }) => count > 0);
  if (cards.length === 0) return null;

  return (
    <View className="gap-2 pt-1.5">
      <SectionLabel title={title} />
      <StatCardRow>
        {cards.map(({ noun, glyph, count }) => (
          <StatCard
            key={noun}
            label={count === 1 ? noun : `${noun}s`}
            value={formatNumber(count)}
            glyph={glyph}
            className="min-w-[47%]"
          />
        ))}
      </StatCardRow>
    </View>
  );
}
