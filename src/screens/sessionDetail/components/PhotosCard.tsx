import { Card } from 'heroui-native/card';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PhotoSourceSheet } from '@/components/photo/PhotoSource.sheet';
import { PhotoStrip } from '@/components/photo/PhotoStrip';
import { PhotoImage } from '@/components/PhotoImage';
import { Text } from '@/components/Text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import type { Draft } from '@/lib/draft';
import { PHOTO_KIND_LABELS, PHOTO_KINDS, PHOTO_LIMIT_MESSAGE, type PhotoKind } from '@/lib/photo';
import type { Session } from '@/lib/session';
import { addSessionPhoto } from '@/store/photos/photos.thunks';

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

  return (
    <View>
      <Card className="gap-3">
        {PHOTO_KINDS.map((kind) => (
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
              !isAtLimit && (
                <Pressable
                  role="button"
                  aria-label={`Add ${kind} photo`}
                  disabled={kindToAdd !== null}
                  className="aspect-square items-center justify-center gap-0.5 rounded-2xl bg-accent/12 active:opacity-60"
                  onPress={() => setKindToAdd(kind)}
                >
                  <Icon glyph={Camera} color="accent" size={22} />
                  <Text
                    adjustsFontSizeToFit
                    numberOfLines={1}
                    className="font-semibold text-xs text-accent"
                  >
                    Add
                  </Text>
                </Pressable>
              )
            }
          />
        ))}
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
