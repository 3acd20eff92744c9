import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { WriteError } from '@/lib/errors/userFacingError';
import type { SessionPhoto } from '@/lib/photos/comparison';
import { getPhotoFileName } from '@/lib/photos/photoFileName';
import { ViewerButton } from './ViewerButton';

export function SharePhotoButton({ photo, session }: SessionPhoto): ReactNode {
  const { fileSharing, photoStorage } = useServices();
  const { startAction: sharePhoto } = useAsyncAction(async () => {
    const exportUri = await fileSharing
      .copyToExportFile(
        photoStorage.resolveUri(photo.fileUri),
        getPhotoFileName({ photo, session }),
      )
      .catch((error: unknown) => {
        throw new WriteError(error, "Couldn't share the photo. Check free storage.");
      });
    await fileSharing.shareFile(exportUri, 'image/jpeg');
  }, "Couldn't share the photo. Try again.");

  return (
    <ViewerButton
      glyph={Share}
      accessibilityLabel="Share photo"
      isDisabled={photoStorage.getImageUri(photo.fileUri) === null}
      onPress={sharePhoto}
    />
  );
}
