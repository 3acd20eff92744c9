import { cn } from 'heroui-native/utils';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PHOTO_KINDS, type PhotoKind } from '@/lib/photos/photo';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface AddPhotoButtonsProps {
  isDisabled: boolean;
  onPress: (kind: PhotoKind) => void;
}

export function AddPhotoButtons({ isDisabled, onPress }: AddPhotoButtonsProps): ReactNode {
  return (
    <View className={cn('flex-row gap-3', isDisabled && 'opacity-40')}>
      {PHOTO_KINDS.map((kind) => (
        <Pressable
          key={kind}
          role="button"
          disabled={isDisabled}
          className="min-h-19 flex-1 items-center justify-center gap-1 rounded-2xl border border-dashed border-muted p-2 active:bg-accent/12"
          onPress={() => onPress(kind)}
        >
          <Icon glyph={Camera} color="accent" />
          <Text className="text-center font-semibold text-sm text-accent">{`Add ${kind} photo`}</Text>
        </Pressable>
      ))}
    </View>
  );
}
