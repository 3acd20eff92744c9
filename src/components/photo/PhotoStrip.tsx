import type { ReactNode } from 'react';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';
import { useColor } from '@/hooks/useColor';
import { filterByKind, PHOTO_KIND_LABELS, type Photo, type PhotoKind } from '@/lib/photos/photo';
import type { PhotoImport } from '@/lib/sessions/draft';
import { Text } from '../Text';

/** Just under 100, so that a rounding error cannot wrap the last column. */
const ROW_WIDTH_PERCENTAGE = 99.9;

interface PhotoStripProps {
  kind: PhotoKind;
  columnCount: number;
  photos: Photo[];
  photoImports: PhotoImport[];
  /** position starts at 1 for each kind. */
  renderPhoto: (photo: Photo, position: number) => ReactNode;
  addTile: ReactNode;
}

/** Shows the photos and photoImports of one kind. The tiles wrap, to keep addTile visible. */
export function PhotoStrip({
  kind,
  columnCount,
  photos,
  photoImports,
  renderPhoto,
  addTile,
}: PhotoStripProps): ReactNode {
  const accentColor = useColor('accent');
  const cellStyle: ViewStyle = { width: `${ROW_WIDTH_PERCENTAGE / columnCount}%` };
  const stripPhotos = filterByKind(photos, kind);
  const placeholders = filterByKind(photoImports, kind);
  const photoCount = stripPhotos.length + placeholders.length;

  return (
    <View>
      <Text role="heading" variant="caption" className="p-1">
        {`${PHOTO_KIND_LABELS[kind]} · ${photoCount}`}
      </Text>
      <View className="flex-row flex-wrap">
        {stripPhotos.map((photo, index) => (
          <View key={photo.id} className="p-1" style={cellStyle}>
            {renderPhoto(photo, index + 1)}
          </View>
        ))}
        {placeholders.map((_placeholder, index) => (
          <View key={index} className="p-1" style={cellStyle}>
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
        {addTile && (
          <View className="p-1" style={cellStyle}>
            {addTile}
          </View>
        )}
      </View>
    </View>
  );
}
