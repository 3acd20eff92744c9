import { Card } from 'heroui-native/card';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AddPhotoButtons } from '@/components/photo/AddPhotoButtons';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { PhotoSourceSheet } from '@/components/photo/PhotoSource.sheet';
import { PhotoStrip } from '@/components/photo/PhotoStrip';
import { Text } from '@/components/Text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import {
  PHOTO_KIND_LABELS,
  PHOTO_KINDS,
  PHOTO_LIMIT_MESSAGE,
  type PhotoKind,
} from '@/lib/photos/photo';
import type { Draft } from '@/lib/sessions/draft';
import type { Session } from '@/lib/sessions/session';
import { addSessionPhoto } from '@/store/photos/photos.thunks';
import { AddPhotoTile } from './AddPhotoTile';

interface PhotosCardProps {
  session: Session;
  recoveredDraft: Draft | undefined;
  onOpenPhoto: (photoId: string) => void;
}

/** The Before and After strips. A photo that is added here is saved at once. */
export function PhotosCard({ session, recoveredDraft, onOpenPhoto }: PhotosCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const [kindToAdd, setKindToAdd] = useState<PhotoKind | null>(null);
  const photoImport = usePhotoImport({
    sessionId: session.id,
    photoCount: session.photos.length,
    recoveredDraft,
    addPhoto: (kind, imageUri) => dispatch(addSessionPhoto(session.id, kind, imageUri)),
  });
  const isAtLimit = photoImport.remainingCount === 0;
  const isEmpty = session.photos.length + photoImport.pendingPhotos.length === 0;
  const isPicking = kindToAdd !== null;

  function renderStrip(kind: PhotoKind): ReactNode {
    return (
      <PhotoStrip
        key={kind}
        kind={kind}
        photos={session.photos}
        pendingPhotos={photoImport.pendingPhotos}
        renderPhoto={(photo, position) => (
          <Pressable
            role="button"
            aria-label={`${PHOTO_KIND_LABELS[kind]} photo ${position}`}
            className="active:opacity-60"
            onPress={() => onOpenPhoto(photo.id)}
          >
            <PhotoImage photo={photo} className="aspect-square rounded-2xl" />
          </Pressable>
        )}
        addTile={
          !isAtLimit && <AddPhotoTile kind={kind} isDisabled={isPicking} onPress={setKindToAdd} />
        }
      />
    );
  }

  return (
    <View>
      <Card className="gap-3">
        {isEmpty ? (
          <>
            <Text variant="caption">Photos</Text>
            <AddPhotoButtons isDisabled={isPicking} onPress={setKindToAdd} />
          </>
        ) : (
          PHOTO_KINDS.map(renderStrip)
        )}
        {isAtLimit && (
          <Text variant="caption">{`${PHOTO_LIMIT_MESSAGE} Delete one to add another.`}</Text>
        )}
      </Card>
      {kindToAdd && (
        <PhotoSourceSheet
          kind={kindToAdd}
          photoImport={photoImport}
          onClose={() => setKindToAdd(null)}
        />
      )}
    </View>
  );
}
