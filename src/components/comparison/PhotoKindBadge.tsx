import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PHOTO_KIND_LABELS, type PhotoKind } from '@/lib/photos/photo';
import { Text } from '../Text';

/** Positioned in a bottom corner of its parent: left for before, right for after. */
export function PhotoKindBadge({ kind }: { kind: PhotoKind }): ReactNode {
  return (
    <View
      className={cn(
        'absolute bottom-4 rounded-full bg-photo-background/60 px-2.5 py-1',
        kind === 'before' ? 'left-4' : 'right-4',
      )}
    >
      <Text className="font-semibold text-xs text-photo-foreground">{PHOTO_KIND_LABELS[kind]}</Text>
    </View>
  );
}
