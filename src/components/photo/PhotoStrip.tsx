import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColor } from '@/hooks/useColor';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { filterByKind, PHOTO_KIND_LABELS, type Photo, type PhotoKind } from '@/lib/photos/photo';
import type { PhotoImport } from '@/lib/sessions/draft';
import { Text } from '../Text';

interface PhotoStripProps {
  kind: PhotoKind;
  photos: Photo[];
  photoImports: PhotoImport[];
  /** position starts at 1 for each kind. */
  renderPhoto: (photo: Photo, position: number) => ReactNode;
  addTile?: ReactNode;
}

/** Shows the photos and photoImports of one kind. The tiles wrap, to keep addTile visible. */
export function PhotoStrip({
  kind,
  photos,
  photoImports,
  renderPhoto,
  addTile,
}: PhotoStripProps): ReactNode {
  const accentColor = useColor('accent');
  const isNarrow = useIsNarrowLayout();
  const cellClassName = isNarrow ? 'w-1/3 p-1' : 'w-1/4 p-1';
  const stripPhotos = filterByKind(photos, kind);
  const placeholders = filterByKind(photoImports, kind);
  const photoCount = stripPhotos.length + placeholders.length;

  if (photoCount === 0 && !addTile) return null;
  return (
    <View className="gap-2">
      <Text role="heading" variant="caption">
        {`${PHOTO_KIND_LABELS[kind]} · ${photoCount}`}
      </Text>
      <View className="-m-1 flex-row flex-wrap">
        {stripPhotos.map((photo, index) => (
          <View key={photo.id} className={cellClassName}>
            {renderPhoto(photo, index + 1)}
          </View>
        ))}
        {placeholders.map((_placeholder, index) => (
          <View key={index} className={cellClassName}>
            <View
              accessible
              role="progressbar"
              aria-label={`Processing ${kind} photo`}
              className="aspect-square items-center justify-center rounded-2xl bg-surface-secondary"
            >
              <ActivityIndicator aria-hidden color={accentColor} />
            </View>
          </View>
        ))}
        {addTile && <View className={cellClassName}>{addTile}</View>}
      </View>
    </View>
  );
}
