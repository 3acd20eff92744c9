import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoComparison } from '@/components/comparison/PhotoComparison';
import { PhotoKindBadge } from '@/components/comparison/PhotoKindBadge';
import { CoverImage } from '@/components/photo/CoverImage';
import { PhotoFrame } from '@/components/photo/PhotoFrame';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { Pressable } from '@/components/Pressable';
import { getComparisonPair, type Photo } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';

// Both heights exclude the status bar.
const ILLUSTRATION_HEIGHT = 168;
/** Keeps the comparison's handle clear of the header's buttons. */
const MIN_PHOTO_HEIGHT = 290;

interface SessionCoverProps {
  session: Session;
  onOpenPhoto: (photo: Photo) => void;
}

/** The comparison when the session has both kinds of photo, else its first photo, else the illustration. */
export function SessionCover({ session, onOpenPhoto }: SessionCoverProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [photo] = session.photos;
  const comparisonPair = getComparisonPair(session.photos);

  if (!photo) {
    return (
      <View style={{ height: insets.top + ILLUSTRATION_HEIGHT }}>
        <CoverImage photo={undefined} session={session} className="flex-1" />
      </View>
    );
  }
  return (
    <View style={{ minHeight: insets.top + MIN_PHOTO_HEIGHT }}>
      {comparisonPair ? (
        <PhotoComparison {...comparisonPair} onPress={onOpenPhoto} />
      ) : (
        <Pressable
          role="button"
          aria-label={`First ${photo.kind} photo`}
          className="grow active:opacity-80"
          onPress={() => onOpenPhoto(photo)}
        >
          <PhotoFrame photos={[photo]}>
            <PhotoImage photo={photo} className="flex-1" />
            <PhotoKindBadge kind={photo.kind} />
          </PhotoFrame>
        </Pressable>
      )}
    </View>
  );
}
