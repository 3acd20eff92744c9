import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverImage } from '@/components/photo/CoverImage';
import { Scrim } from '@/components/photo/Scrim';
import { getTitleVariant, Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Photo } from '@/lib/photos/photo';
import type { HistorySubject } from '@/lib/reports/historySubject';
import { countDaysSinceLastSession, formatDaysAgo } from '@/lib/schedules/lastWeeded';
import type { NameGroup } from '@/lib/sessions/nameGroups';
import { formatSessionSummary } from '@/lib/sessions/sessionSummary';

// The heights are measured from the status bar to the title.
const PHOTO_HEIGHT = 156;
const NARROW_PHOTO_HEIGHT = 128;
const ILLUSTRATION_HEIGHT = 120;

function formatLastSession(field: HistorySubject['field'], dayCount: number | null): string {
  const verb = field === 'method' ? 'used' : 'weeded';
  if (dayCount === null) return `Not ${verb} yet`;
  return `Last ${verb} ${formatDaysAgo(dayCount).toLowerCase()}`;
}

interface HistoryCoverProps {
  field: HistorySubject['field'];
  group: NameGroup;
  photo: Photo | undefined;
}

/** The title overlays a photo, and follows an illustration. */
export function HistoryCover({ field, group, photo }: HistoryCoverProps): ReactNode {
  const { name, sessions } = group;
  const { today } = useCalendar();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const photoHeight = isNarrow ? NARROW_PHOTO_HEIGHT : PHOTO_HEIGHT;
  const summaryParts = [
    formatLastSession(field, countDaysSinceLastSession(sessions, today)),
    formatSessionSummary(sessions),
  ];

  return (
    <View className="bg-surface">
      {photo ? (
        <>
          <CoverImage photo={photo} session={sessions[0]} className="absolute inset-0" />
          <View style={{ height: insets.top + photoHeight }} />
        </>
      ) : (
        // Cropping the bottom of the illustration keeps the tops of its seedlings visible.
        <View className="overflow-hidden" style={{ height: insets.top + ILLUSTRATION_HEIGHT }}>
          <CoverImage
            photo={undefined}
            session={sessions[0]}
            className="absolute inset-x-0 top-0 -bottom-9"
          />
        </View>
      )}
      <View>
        {/* The text stays within the scrim's darker half, however many lines it has. */}
        {photo && <Scrim edge="bottom" height="200%" />}
        <View className="px-5.5 pt-2.5 pb-4">
          <Text
            role="heading"
            variant={getTitleVariant(name)}
            className={cn(photo && 'text-photo-foreground')}
          >
            {name}
          </Text>
          <Text variant="caption" className={cn('font-medium', photo && 'text-photo-foreground')}>
            {summaryParts.join(isNarrow ? '\n' : ' · ')}
          </Text>
        </View>
      </View>
    </View>
  );
}
