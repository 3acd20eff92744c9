import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { Pressable } from '@/components/Pressable';
import { PHOTO_KIND_LABELS, type Photo } from '@/lib/photos/photo';

interface RemovablePhotoProps {
  photo: Photo;
  position: number;
  onRemove: () => void;
}

export function RemovablePhoto({ photo, position, onRemove }: RemovablePhotoProps): ReactNode {
  return (
    <View>
      <View accessible role="img" aria-label={`${PHOTO_KIND_LABELS[photo.kind]} photo ${position}`}>
        <PhotoImage photo={photo} className="aspect-square justify-end rounded-2xl pb-1" />
      </View>
      <Pressable
        role="button"
        aria-label={`Remove ${photo.kind} photo ${position}`}
        className="absolute -top-1 -right-1 size-11 items-end active:opacity-60"
        onPress={() => onRemove()}
      >
        <View className="size-7 items-center justify-center rounded-full border-2 border-surface bg-foreground">
          <Icon glyph={X} color="surface" size={15} />
        </View>
      </Pressable>
    </View>
  );
}
