import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { AddPhotoButtons } from '@/components/photo/AddPhotoButtons';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { PhotoSourceSheet } from '@/components/photo/PhotoSource.sheet';
import { PhotoStrips } from '@/components/photo/PhotoStrips';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { PHOTO_KIND_LABELS, PHOTO_LIMIT_MESSAGE, type Photo } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';
import { selectTargetPhotos } from '@/store/draft/draft.selectors';
import { AddPhotoTile } from './AddPhotoTile';

interface PhotosCardProps {
  session: Session;
  onOpenPhoto: (photo: Photo) => void;
}

/** The Before and After strips. A photo that is added here is saved at once. */
export function PhotosCard({ session, onOpenPhoto }: PhotosCardProps): ReactNode {
  const { photoImports, remainingCount } = useAppSelector((state) =>
    selectTargetPhotos(state, session.id, 'session'),
  );
  const isAtLimit = remainingCount === 0;
  const isEmpty = session.photos.length + photoImports.length === 0;

  function renderPhoto(photo: Photo, position: number): ReactNode {
    return (
      <Pressable
        role="button"
        aria-label={`${PHOTO_KIND_LABELS[photo.kind]} photo ${position}`}
        className="active:opacity-60"
        onPress={() => onOpenPhoto(photo)}
      >
        <PhotoImage photo={photo} className="aspect-square rounded-2xl" />
      </Pressable>
    );
  }

  return (
    <PhotoSourceSheet
      sessionId={session.id}
      target="session"
      renderTrigger={(openSheet, isPicking) => (
        <Card className="gap-3">
          {isEmpty ? (
            <>
              <Text variant="caption">Photos</Text>
              <AddPhotoButtons isDisabled={isPicking} onPress={openSheet} />
            </>
          ) : (
            <PhotoStrips
              photos={session.photos}
              photoImports={photoImports}
              renderPhoto={renderPhoto}
              renderAddTile={
                isAtLimit
                  ? undefined
                  : (kind) => (
                      <AddPhotoTile kind={kind} isDisabled={isPicking} onPress={openSheet} />
                    )
              }
            />
          )}
          {isAtLimit && (
            <Text variant="caption">{`${PHOTO_LIMIT_MESSAGE} Delete one to add another.`}</Text>
          )}
        </Card>
      )}
    />
  );
}
