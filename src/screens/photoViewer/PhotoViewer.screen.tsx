import { StatusBar } from 'expo-status-bar';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { PHOTO_KIND_LABELS, sortPhotosByKind, type Photo } from '@/lib/photos/photo';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import type { RootScreenProps } from '@/types/routes';
import { DeletePhotoDialog } from './components/DeletePhotoDialog';
import { PhotoGallery } from './components/PhotoGallery';
import { SharePhotoButton } from './components/SharePhotoButton';
import { ViewerButton } from './components/ViewerButton';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { sessionId, photoId } = route.params;
  const insets = useSafeAreaInsets();
  const { formatFullDate } = useCalendar();
  const session = useAppSelector((state) => selectSessionById(state, sessionId));
  // A copy: the store removes a photo before the write, and a failed write must keep the index.
  const [photos, setPhotos] = useState(() => sortPhotosByKind(session?.photos ?? []));
  const [index, setIndex] = useState(() => photos.findIndex(({ id }) => id === photoId));
  const [photoToDelete, setPhotoToDelete] = useState<Photo | null>(null);
  const photo = photos[index];

  function handleDeleted(deletedPhoto: Photo): void {
    const remainingPhotos = photos.filter(({ id }) => id !== deletedPhoto.id);
    if (remainingPhotos.length === 0) {
      navigation.goBack();
      return;
    }
    setPhotos(remainingPhotos);
    setIndex(Math.min(index, remainingPhotos.length - 1));
  }

  if (!session || !photo) return null;
  return (
    <View
      className="flex-1 bg-photo-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center gap-2.5 px-4 py-3">
        <ViewerButton glyph={X} accessibilityLabel="Close" onPress={() => navigation.goBack()} />
        <View accessible role="heading" className="flex-1 pl-1">
          <Text variant="subheading" className="text-photo-foreground">
            {PHOTO_KIND_LABELS[photo.kind]}
          </Text>
          <Text variant="caption" className="text-photo-foreground/70">
            {`${index + 1} of ${photos.length}`}
          </Text>
        </View>
        <SharePhotoButton photo={photo} session={session} />
        <ViewerButton
          glyph={Trash}
          accessibilityLabel="Delete photo"
          onPress={() => setPhotoToDelete(photo)}
        />
      </View>
      {/* Gallery keeps its scroll position and zoom when its data changes, hence the key. */}
      <PhotoGallery
        key={photos.length}
        photos={photos}
        currentPhoto={photo}
        caption={
          <View accessible className="px-6 pt-3">
            <Text variant="label" numberOfLines={2} className="text-center text-photo-foreground">
              {session.plot}
            </Text>
            <Text variant="caption" className="text-center text-photo-foreground/70">
              {formatFullDate(session.startAt)}
            </Text>
          </View>
        }
        onIndexChange={setIndex}
      />
      {photoToDelete && (
        <DeletePhotoDialog
          photo={photoToDelete}
          onClose={() => setPhotoToDelete(null)}
          onDeleted={() => handleDeleted(photoToDelete)}
        />
      )}
    </View>
  );
}
