import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { Photo } from '@/lib/photos/photo';
import { ViewerButton } from './ViewerButton';

export function SharePhotoButton({ photo }: { photo: Photo }): ReactNode {
  const { fileSharing, photoStorage } = useServices();
  const { startAction: sharePhoto } = useAsyncAction(
    () => fileSharing.shareFile(photoStorage.resolveUri(photo.fileUri), 'image/jpeg'),
    "Couldn't share the photo. Try again.",
  );

  return (
    <ViewerButton
      glyph={Share}
      accessibilityLabel="Share photo"
      isDisabled={photoStorage.getImageUri(photo.fileUri) === null}
      onPress={sharePhoto}
    />
  );
}
