import type { ReactNode } from 'react';
import { PhotoComparison } from '@/components/comparison/PhotoComparison';
import { PhotoKindBadge } from '@/components/comparison/PhotoKindBadge';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { Pressable } from '@/components/Pressable';
import { getComparisonPair, type Photo } from '@/lib/photos/photo';

interface LeadPhotoProps {
  photos: Photo[];
  onOpenPhoto: (photoId: string) => void;
}

/** Shows the comparison when photos has both kinds, and otherwise the first photo. */
export function LeadPhoto({ photos, onOpenPhoto }: LeadPhotoProps): ReactNode {
  const comparisonPair = getComparisonPair(photos);
  if (comparisonPair) return <PhotoComparison {...comparisonPair} />;

  const [photo] = photos;
  if (!photo) return null;
  return (
    <Pressable
      role="button"
      aria-label={`First ${photo.kind} photo`}
      className="active:opacity-80"
      onPress={() => onOpenPhoto(photo.id)}
    >
      <PhotoImage photo={photo} className="aspect-5/3 rounded-3xl" />
      <PhotoKindBadge kind={photo.kind} />
    </Pressable>
  );
}
