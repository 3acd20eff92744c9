import { Surface } from 'heroui-native/surface';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AddPhotoButtons } from '@/components/photo/AddPhotoButtons';
import { PhotoSourceSheet } from '@/components/photo/PhotoSource.sheet';
import { PhotoStrip } from '@/components/photo/PhotoStrip';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import {
  MAX_PHOTOS_PER_SESSION,
  PHOTO_KINDS,
  PHOTO_LIMIT_MESSAGE,
  type PhotoKind,
} from '@/lib/photos/photo';
import { RemovablePhoto } from './RemovablePhoto';
import type { FormPhotos } from '../hooks/useFormPhotos';

interface PhotosFieldProps {
  formPhotos: FormPhotos;
  isWaitingForPhotos: boolean;
}

export function PhotosField({ formPhotos, isWaitingForPhotos }: PhotosFieldProps): ReactNode {
  const { photos, pendingPhotos, remainingCount, removePhoto } = formPhotos;
  const [kindToAdd, setKindToAdd] = useState<PhotoKind | null>(null);
  const photoCount = photos.length + pendingPhotos.length;

  return (
    <View>
      <View className="gap-2">
        <SectionLabel title="Photos">
          <Text variant="caption">{`${photoCount} of ${MAX_PHOTOS_PER_SESSION}`}</Text>
        </SectionLabel>
        {photoCount > 0 && (
          <Surface className="gap-3 rounded-[20px]">
            {PHOTO_KINDS.map((kind) => (
              <PhotoStrip
                key={kind}
                kind={kind}
                photos={photos}
                pendingPhotos={pendingPhotos}
                renderPhoto={(photo, position) => (
                  <RemovablePhoto
                    photo={photo}
                    position={position}
                    onRemove={() => removePhoto(photo)}
                  />
                )}
              />
            ))}
          </Surface>
        )}
        <AddPhotoButtons
          isDisabled={remainingCount === 0 || kindToAdd !== null || isWaitingForPhotos}
          onPress={(kind) => {
            Keyboard.dismiss();
            setKindToAdd(kind);
          }}
        />
        {remainingCount === 0 && (
          <Text variant="caption" className="px-1.5">
            {`${PHOTO_LIMIT_MESSAGE} Remove one to add another.`}
          </Text>
        )}
      </View>
      {kindToAdd && (
        <PhotoSourceSheet
          kind={kindToAdd}
          photoImport={formPhotos}
          onClose={() => setKindToAdd(null)}
        />
      )}
    </View>
  );
}
