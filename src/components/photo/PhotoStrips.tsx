import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { filterByKind, PHOTO_KINDS, type Photo, type PhotoKind } from '@/lib/photos/photo';
import { splitStripColumns } from '@/lib/photos/stripColumns';
import type { PhotoImport } from '@/lib/sessions/draft';
import { PhotoStrip } from './PhotoStrip';

const REGULAR_COLUMN_COUNT = 4;
const NARROW_COLUMN_COUNT = 3;

interface PhotoStripsProps {
  photos: Photo[];
  photoImports: PhotoImport[];
  /** position starts at 1 for each kind. */
  renderPhoto: (photo: Photo, position: number) => ReactNode;
  /** The last tile of each strip. Without it, an empty strip is omitted. */
  renderAddTile?: (kind: PhotoKind) => ReactNode;
}

/** The Before and After strips: side by side while their tiles fit in one row, then stacked. */
export function PhotoStrips({ renderAddTile, ...stripProps }: PhotoStripsProps): ReactNode {
  const columnCount = useIsNarrowLayout() ? NARROW_COLUMN_COUNT : REGULAR_COLUMN_COUNT;

  function countTiles(kind: PhotoKind): number {
    const items = [...stripProps.photos, ...stripProps.photoImports];
    return filterByKind(items, kind).length + (renderAddTile ? 1 : 0);
  }

  const sharedRow = splitStripColumns(columnCount, countTiles('before'), countTiles('after'));

  return (
    <View className={sharedRow ? '-m-1 flex-row gap-2' : '-m-1 gap-1'}>
      {PHOTO_KINDS.filter((kind) => countTiles(kind) > 0).map((kind) => (
        <View key={kind} style={sharedRow && { flex: sharedRow[kind] }}>
          <PhotoStrip
            kind={kind}
            columnCount={sharedRow?.[kind] ?? columnCount}
            addTile={renderAddTile?.(kind)}
            {...stripProps}
          />
        </View>
      ))}
    </View>
  );
}
