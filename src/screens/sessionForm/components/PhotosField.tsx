import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AddPhotoButtons } from '@/components/photo/AddPhotoButtons';
import { PhotoSourceSheet } from '@/components/photo/PhotoSource.sheet';
import { PhotoStrips } from '@/components/photo/PhotoStrips';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useUndoToast } from '@/hooks/useUndoToast';
import { MAX_PHOTOS_PER_SESSION, PHOTO_LIMIT_MESSAGE, type Photo } from '@/lib/photos/photo';
import { selectTargetPhotos } from '@/store/draft/draft.selectors';
import { removeFormPhoto, restoreFormPhoto } from '@/store/draft/form.thunks';
import { RemovablePhoto } from './RemovablePhoto';

interface PhotosFieldProps {
  sessionId: string;
  isWaitingForPhotos: boolean;
  /** Photo changes are part of the draft, which must exist before each of them. */
  storeDraft: () => void;
}

export function PhotosField({
  sessionId,
  isWaitingForPhotos,
  storeDraft,
}: PhotosFieldProps): ReactNode {
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { photos, photoImports, remainingCount } = useAppSelector((state) =>
    selectTargetPhotos(state, sessionId, 'form'),
  );
  const photoCount = photos.length + photoImports.length;

  function removePhoto({ id }: Photo): void {
    storeDraft();
    void dispatch(removeFormPhoto(id));
    showUndoToast('Photo removed.', () => dispatch(restoreFormPhoto(sessionId, id)));
  }

  return (
    <PhotoSourceSheet
      sessionId={sessionId}
      target="form"
      onPickerWillOpen={storeDraft}
      renderTrigger={(openSheet, isPicking) => (
        <View className="gap-2">
          <SectionLabel title="Photos">
            <Text variant="caption">{`${photoCount} of ${MAX_PHOTOS_PER_SESSION}`}</Text>
          </SectionLabel>
          {photoCount > 0 && (
            <Surface className="rounded-[20px]">
              <PhotoStrips
                photos={photos}
                photoImports={photoImports}
                renderPhoto={(photo, position) => (
                  <RemovablePhoto
                    photo={photo}
                    position={position}
                    onRemove={() => removePhoto(photo)}
                  />
                )}
              />
            </Surface>
          )}
          <AddPhotoButtons
            isDisabled={remainingCount === 0 || isPicking || isWaitingForPhotos}
            onPress={(kind) => {
              Keyboard.dismiss();
              openSheet(kind);
            }}
          />
          {remainingCount === 0 && (
            <Text variant="caption" className="px-1.5">
              {`${PHOTO_LIMIT_MESSAGE} Remove one to add another.`}
            </Text>
          )}
        </View>
      )}
    />
  );
}
