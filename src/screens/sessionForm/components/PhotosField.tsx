import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PhotoSourceSheet } from '@/components/photo/PhotoSource.sheet';
import { PhotoStrip } from '@/components/photo/PhotoStrip';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import {
  MAX_PHOTOS_PER_SESSION,
  PHOTO_KINDS,
  PHOTO_LIMIT_MESSAGE,
  type PhotoKind,
} from '@/lib/photo';
import { RemovablePhoto } from './RemovablePhoto';
import type { FormPhotos } from '../hooks/useFormPhotos';

interface AddPhotoButtonProps {
  kind: PhotoKind;
  isDisabled: boolean;
  onPress: () => void;
}

function AddPhotoButton({ kind, isDisabled, onPress }: AddPhotoButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className={cn(
        'min-h-19 flex-1 items-center justify-center gap-1 rounded-2xl border border-dashed border-muted p-2 active:bg-accent/12',
        isDisabled && 'opacity-40',
      )}
      onPress={() => onPress()}
    >
      <Icon glyph={Camera} color="accent" />
      <Text className="text-center font-semibold text-sm text-accent">{`Add ${kind} photo`}</Text>
    </Pressable>
  );
}

interface PhotosFieldProps {
  formPhotos: FormPhotos;
  isSaving: boolean;
}

export function PhotosField({ formPhotos, isSaving }: PhotosFieldProps): ReactNode {
  const { photos, pendingPhotos, remainingCount, removePhoto } = formPhotos;
  const [kindToAdd, setKindToAdd] = useState<PhotoKind | null>(null);
  const photoCount = photos.length + pendingPhotos.length;

  return (
    <View>
      <View className="gap-2">
        <SectionLabel title="Photos">
          <Text aria-live="polite" variant="caption">
            {`${photoCount} of ${MAX_PHOTOS_PER_SESSION}`}
          </Text>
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
        <View className="flex-row gap-3">
          {PHOTO_KINDS.map((kind) => (
            <AddPhotoButton
              key={kind}
              kind={kind}
              isDisabled={remainingCount === 0 || kindToAdd !== null || isSaving}
              onPress={() => {
                Keyboard.dismiss();
                setKindToAdd(kind);
              }}
            />
          ))}
        </View>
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
