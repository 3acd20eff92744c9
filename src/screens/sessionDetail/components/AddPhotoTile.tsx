import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { PhotoKind } from '@/lib/photos/photo';

interface AddPhotoTileProps {
  kind: PhotoKind;
  isDisabled: boolean;
  onPress: (kind: PhotoKind) => void;
}

export function AddPhotoTile({ kind, isDisabled, onPress }: AddPhotoTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`Add ${kind} photo`}
      disabled={isDisabled}
      className="aspect-square items-center justify-center gap-0.5 rounded-2xl bg-accent/12 active:opacity-60"
      onPress={() => onPress(kind)}
    >
      <Icon glyph={Camera} color="accent" size={22} />
      <Text adjustsFontSizeToFit numberOfLines={1} className="font-semibold text-xs text-accent">
        Add
      </Text>
    </Pressable>
  );
}
