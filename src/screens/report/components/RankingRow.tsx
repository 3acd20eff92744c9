import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { CoverImage } from '@/components/photo/CoverImage';
import { Pressable } from '@/components/Pressable';
import { HorizontalBar } from '@/components/stats/HorizontalBar';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatCount } from '@/lib/count';
import { findLatestPhoto } from '@/lib/photos/photo';
import { getSubjectLabel, type HistorySubject } from '@/lib/reports/historySubject';
import type { RankingEntry } from '@/lib/reports/report';
import { formatDuration } from '@/lib/sessions/duration';
import { selectSubjectGroup } from '@/store/reports/reports.selectors';

function SubjectThumbnail({ subject }: { subject: HistorySubject }): ReactNode {
  const sessions = useAppSelector((state) => selectSubjectGroup(state, subject)?.sessions);

  if (subject.field === 'method') {
    const { glyph, color, tintClassName } = METHOD_STYLES[subject.name];
    return (
      <View className={cn('size-11 items-center justify-center rounded-xl', tintClassName)}>
        <Icon glyph={glyph} color={color} size={22} />
      </View>
    );
  }
  if (!sessions) return null;
  return (
    <CoverImage
      photo={findLatestPhoto(sessions)}
      session={sessions[0]}
      className="size-11 rounded-xl"
    />
  );
}

interface RankingRowProps {
  entry: RankingEntry;
  maxDurationMinutes: number;
  /** Rounds the bottom of the card. */
  isLast: boolean;
  onPress: () => void;
}

export function RankingRow({
  entry,
  maxDurationMinutes,
  isLast,
  onPress,
}: RankingRowProps): ReactNode {
  const { subject, totals } = entry;
  const name = getSubjectLabel(subject);
  const durationText = formatDuration(totals.durationMinutes);
  const countText = formatCount(totals.sessionCount, 'session');

  return (
    <View className={cn('bg-surface', isLast && 'rounded-b-3xl pb-2')}>
      <Pressable
        role="button"
        aria-label={`${name}, ${durationText}, ${countText}`}
        className="flex-row items-center gap-3 px-4 py-2 active:opacity-60"
        onPress={onPress}
      >
        <SubjectThumbnail subject={subject} />
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text className="shrink font-semibold text-md">{name}</Text>
            <View className="shrink grow flex-row flex-wrap items-baseline justify-between gap-x-2">
              <Text variant="caption">{countText}</Text>
              <Text className="font-semibold text-md">{durationText}</Text>
            </View>
          </View>
          <HorizontalBar
            value={totals.durationMinutes}
            maxValue={maxDurationMinutes}
            color={subject.field === 'method' ? METHOD_STYLES[subject.name].color : 'accent'}
          />
        </View>
      </Pressable>
    </View>
  );
}
