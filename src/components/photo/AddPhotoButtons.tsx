import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PHOTO_KINDS, type PhotoKind } from '@/lib/photos/photo';
import { Button } from '../Button';

interface AddPhotoButtonsProps {
  isDisabled: boolean;
  onPress: (kind: PhotoKind) => void;
}

export function AddPhotoButtons({ isDisabled, onPress }: AddPhotoButtonsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {PHOTO_KINDS.map((kind) => (
        <Button
          key={kind}
          variant="secondary"
          label={`Add ${kind} photo`}
          className="grow basis-39 px-2"
          isDisabled={isDisabled}
          onPress={() => onPress(kind)}
        />
      ))}
    </View>
  );
}
