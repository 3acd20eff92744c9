import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { Pressable } from '@/components/Pressable';
import { RecyclerList } from '@/components/RecyclerList';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import type { SessionPhoto } from '@/lib/photos/comparison';
import { PHOTO_KIND_LABELS } from '@/lib/photos/photo';
import { buildPhotoTimeline, getFirstAndLatestPhotos } from '@/lib/reports/photoTimeline';
import type { Session } from '@/lib/sessions/session';
import type { RootNavigation } from '@/types/routes';
import { CompareLink } from './CompareLink';

/** With a tile's own padding, this aligns the first photo with the page. */
const LIST_CONTENT_STYLE = { paddingHorizontal: 12 };

interface PhotoTileProps extends SessionPhoto {
  hasPlotCaption: boolean;
}

function PhotoTile({ photo, session, hasPlotCaption }: PhotoTileProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatDate } = useCalendar();
  const dateText = formatDate(session.startAt);
  const kindLabel = PHOTO_KIND_LABELS[photo.kind];

  return (
    <Pressable
      role="button"
      aria-label={`${kindLabel} photo of ${session.plot}, ${dateText}`}
      className="w-26.5 px-1 active:opacity-60"
      onPress={() =>
        navigation.navigate('PhotoViewer', { sessionId: session.id, photoId: photo.id })
      }
    >
      <PhotoImage photo={photo} className="mb-1.5 size-24.5 rounded-2xl" />
      <Text adjustsFontSizeToFit numberOfLines={1} className="px-1 font-semibold text-sm">
        {dateText}
      </Text>
      <Text variant="caption" numberOfLines={1} className="px-1">
        {hasPlotCaption ? `${kindLabel} · ${session.plot}` : kindLabel}
      </Text>
    </Pressable>
  );
}

interface PhotoTimelineProps {
  sessions: readonly Session[];
  /** Only photos of one plot can be compared. */
  isSinglePlot: boolean;
}

export function PhotoTimeline({ sessions, isSinglePlot }: PhotoTimelineProps): ReactNode {
  const timeline = buildPhotoTimeline(sessions);
  const comparison = isSinglePlot ? getFirstAndLatestPhotos(timeline) : null;

  if (timeline.length === 0) return null;
  return (
    <View className="gap-2.5 pt-1.5">
      <SectionLabel title="Photos">
        {comparison && <CompareLink comparison={comparison} />}
      </SectionLabel>
      <View className="-mx-4">
        <RecyclerList
          horizontal
          data={timeline}
          keyExtractor={({ photo }) => photo.id}
          renderItem={({ item }) => <PhotoTile {...item} hasPlotCaption={!isSinglePlot} />}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      </View>
    </View>
  );
}
